const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;

export function formatByteCount(byteCount, t) {
  if (byteCount < BYTES_PER_MEGABYTE) {
    return t('common.kilobytes', {
      value: Math.max(1, Math.round(byteCount / BYTES_PER_KILOBYTE)),
    });
  }
  return t('common.megabytes', { value: byteCount / BYTES_PER_MEGABYTE });
}
