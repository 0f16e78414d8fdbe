import { MODES } from '../constants/modes';
import { getScanIcon } from '../utils/results/describeScan';
import { Swatch } from './color/Swatch';
import { IconTile } from './IconTile';
import { Thumbnail } from './Thumbnail';

export function ScanThumbnail({ scan }) {
  if (scan.mode === 'color') {
    return <Swatch hex={scan.result.hex} />;
  }
  // A picture of a Wi-Fi code would put its password in the list.
  if (scan.mode === 'barcode' || !scan.thumbnailUri) {
    return <IconTile icon={getScanIcon(scan)} tone={MODES[scan.mode].tone} />;
  }
  return <Thumbnail path={scan.thumbnailUri} />;
}
