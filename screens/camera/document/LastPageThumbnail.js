import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RADII, SPACING } from '../../../constants/tokens';
import { useServices } from '../../../contexts/ServicesContext';
import { useTheme } from '../../../contexts/ThemeContext';

/** Decorative: the Next button speaks the page count. */
export function LastPageThumbnail({ pages }) {
  const { files } = useServices();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.container}>
      <Image
        aria-hidden
        source={{ uri: files.getFileUri(pages.at(-1).thumbnailUri) }}
        style={[styles.image, { borderColor: colors.onFill }]}
      />
      <View style={[styles.count, { backgroundColor: colors.accent }]}>
        <AppText variant="badge" color="onFill" maxFontSizeMultiplier={1.2} isCentered>
          {pages.length}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: 46, bottom: 22, pointerEvents: 'none' },
  image: { width: 52, height: 68, borderRadius: RADII.badge, borderWidth: 2 },
  count: {
    position: 'absolute',
    top: -SPACING.sm,
    right: -SPACING.sm,
    minWidth: 22,
    paddingHorizontal: 5,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
});
