export const SCANS_DIRECTORY = 'scans';

const PATH_KEY_PATTERN = /^uri$|Uris?$/;
const PATH_SEGMENT_PATTERN = /^[\w-][\w.-]*$/;

export function getScanDirectory(scanId) {
  return `${SCANS_DIRECTORY}/${scanId}`;
}

function collectFilePaths(value) {
  if (value === null || typeof value !== 'object') {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) =>
    PATH_KEY_PATTERN.test(key) ? (child ?? []) : collectFilePaths(child),
  );
}

/** Every file that `scan` references: the values of keys named `uri`, `…Uri` or `…Uris`. */
export function getScanFilePaths(scan) {
  // `result` holds scanned and model text, which must never be taken for a path.
  return [...new Set(collectFilePaths({ ...scan, result: null }))];
}

/** False for an imported or downloaded `record` whose id or paths lead out of its directory. */
export function hasSafePaths(record) {
  const isSafePath = (path) =>
    typeof path === 'string' &&
    path.startsWith(`${getScanDirectory(record.id)}/`) &&
    path.split('/').every((segment) => PATH_SEGMENT_PATTERN.test(segment));
  return PATH_SEGMENT_PATTERN.test(record.id) && getScanFilePaths(record).every(isSafePath);
}
