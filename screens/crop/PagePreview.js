import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Spinner } from '../../components/Spinner';
import { OPACITIES, SPACING } from '../../constants/tokens';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { usePagePreview } from './usePagePreview';

const PREVIEW_LONG_SIDE_PX = 1100;

export function PagePreview({ page }) {
  const { t } = useTranslation();
  const { uri, error, isCurrent } = usePagePreview(page, page.imageUri, PREVIEW_LONG_SIDE_PX);

  return (
    <View style={styles.preview}>
      {uri && (
        <Image
          accessible
          aria-label={t('document.previewOf', { filter: t(`document.filters.${page.filter}`) })}
          source={{ uri }}
          resizeMode="contain"
          fadeDuration={0}
          style={[StyleSheet.absoluteFill, !isCurrent && { opacity: OPACITIES.disabled }]}
        />
      )}
      {!isCurrent && <Spinner size="large" />}
      {isCurrent && error && (
        <AppText color="errorText" isCentered>
          {getErrorMessage(error, t)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, margin: SPACING.screen, alignItems: 'center', justifyContent: 'center' },
});
