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
  // The hint's row keeps its height, so the first page does not move the framing guide.
  container: { marginVertical: -SPACING.xs },
  image: { width: 36, height: 44, borderRadius: RADII.badge, borderWidth: 2 },
  count: {
    position: 'absolute',
    top: -SPACING.sm,
    right: -SPACING.sm,
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADII.pill,
  },
});
