import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';

/** The scan's first photo, if it has one. `children` are drawn over it. */
export function ResultPhoto({ scan, height = 190, children }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { colors } = useTheme();
  const [imagePath] = scan.imageUris;
  if (!imagePath) {
    return null;
  }
  return (
    <View
      style={[
        styles.frame,
        { height, backgroundColor: colors.control, borderColor: colors.border },
      ]}
    >
      <Image
        accessible
        aria-label={t('result.photo')}
        source={{ uri: files.getFileUri(imagePath) }}
        style={styles.image}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.card, borderWidth: 1, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
