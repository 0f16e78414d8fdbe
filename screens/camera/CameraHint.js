import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RADII, SIZES, SPACING } from '../../constants/tokens';
import { CameraPill } from './CameraButton';

/** Says what to do next, on its own surface, so that it is legible over a white page. */
export function CameraHint({ text, leading }) {
  return (
    <View style={styles.row}>
      {leading}
      <CameraPill style={styles.pill}>
        <AppText aria-live="polite" variant="section" color="onFill" isCentered style={styles.text}>
          {text}
        </AppText>
      </CameraPill>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    pointerEvents: 'none',
  },
  pill: { flexShrink: 1, minHeight: SIZES.chip, paddingVertical: 6, borderRadius: RADII.group },
  text: { flexShrink: 1 },
});
