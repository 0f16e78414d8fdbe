import { Image, StyleSheet, View } from 'react-native';
import { MODES } from '../constants/modes';
import { RADII, SIZES } from '../constants/tokens';
import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../contexts/ThemeContext';
import { getScanIcon } from '../utils/results/describeScan';
import { IconTile } from './IconTile';

export function ScanThumbnail({ scan }) {
  const { files } = useServices();
  const { colors } = useTheme();

  if (scan.mode === 'color') {
    return (
      <View
        style={[styles.thumbnail, { backgroundColor: scan.result.hex, borderColor: colors.border }]}
      />
    );
  }
  // A picture of a Wi-Fi code would put its password in the list.
  if (scan.mode === 'barcode' || !scan.thumbnailUri) {
    return <IconTile icon={getScanIcon(scan)} tone={MODES[scan.mode].tone} />;
  }
  return (
    <Image
      aria-hidden
      source={{ uri: files.getFileUri(scan.thumbnailUri) }}
      style={[styles.thumbnail, { backgroundColor: colors.control, borderColor: colors.border }]}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
});
