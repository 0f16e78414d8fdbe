import { joinWords } from '../../utils/text/joinText';

/** "2 scans and 1 palette", without a count of 0 beside one that is not. */
export function describeContents({ scanCount, paletteCount }, t) {
  const scans = t('archive.scanCount', { count: scanCount });
  const palettes = t('archive.paletteCount', { count: paletteCount });
  if (paletteCount === 0) {
    return scans;
  }
  return scanCount === 0 ? palettes : t('archive.scansAndPalettes', { scans, palettes });
}

export function describeImport(summary, t) {
  const { scanCount, paletteCount, skippedScanCount } = summary;
  return joinWords([
    scanCount + paletteCount > 0
      ? t('archive.import.summary', { contents: describeContents(summary, t) })
      : t('archive.import.nothingNew'),
    skippedScanCount > 0 && t('archive.import.skipped', { count: skippedScanCount }),
  ]);
}
