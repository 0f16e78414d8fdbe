import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { RADII, SPACING } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';
import { ResultPhoto } from './ResultPhoto';

const PHOTO_SIZE = 120;

/** The photo of a scan that has no result yet, with the reason's icon on its corner. */
export function PendingPhoto({ scan, icon, tone }) {
  const { colors } = useTheme();
  return (
    <View style={styles.photo}>
      <ResultPhoto scan={scan} height={PHOTO_SIZE} />
      <View style={[styles.icon, { backgroundColor: colors.background }]}>
        <IconTile icon={icon} tone={tone} size={40} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: PHOTO_SIZE },
  icon: {
    position: 'absolute',
    right: -SPACING.screen,
    bottom: -SPACING.sm,
    padding: 3,
    borderRadius: RADII.button,
  },
});
