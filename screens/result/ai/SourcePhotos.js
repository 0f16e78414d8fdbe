import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Section } from '../../../components/Section';
import { RADII, SPACING } from '../../../constants/tokens';
import { useServices } from '../../../contexts/ServicesContext';
import { useTheme } from '../../../contexts/ThemeContext';

/** The uncropped photos that the model read, so that the user can compare them with the result. */
export function SourcePhotos({ paths }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { files } = useServices();
  if (paths.length === 0) {
    return null;
  }
  return (
    <Section title={t('result.sourcePhotos', { count: paths.length })}>
      <View style={styles.photos}>
        {paths.map((path) => (
          <Image
            key={path}
            accessible
            aria-label={t('result.photo')}
            source={{ uri: files.getFileUri(path) }}
            resizeMethod="resize"
            resizeMode="contain"
            style={[styles.photo, { backgroundColor: colors.neutralTint }]}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  photos: { gap: SPACING.sm },
  photo: { width: '100%', aspectRatio: 3 / 4, borderRadius: RADII.group },
});
