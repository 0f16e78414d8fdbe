export const SCANS_DIRECTORY = 'scans';

const PATH_KEY_PATTERN = /^uri$|Uris?$/;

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
