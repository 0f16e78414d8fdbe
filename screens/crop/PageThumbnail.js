import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../contexts/ThemeContext';
import { getCornersProblem } from '../../utils/document/quadrilateral';
import { usePagePreview } from './usePagePreview';

const THUMBNAIL_LONG_SIDE_PX = 168;

/** The corrected page in miniature, or its photo with a warning while its corners are invalid. */
export function PageThumbnail({ page }) {
  const { colors } = useTheme();
  const { uri } = usePagePreview(page, page.thumbnailUri, THUMBNAIL_LONG_SIDE_PX);

  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.control }]}>
      {uri && (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMode="contain"
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
      {getCornersProblem(page) && (
        <View style={[styles.warning, { backgroundColor: colors.cameraControl }]}>
          <Icon name="alert-circle" color="errorText" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 56, borderRadius: 4, overflow: 'hidden' },
  warning: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
