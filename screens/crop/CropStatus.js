import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../constants/typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { findInvalidPageIndex } from '../../utils/document/documentRecord';
import { getCornersProblem, hasBoundsCorners } from '../../utils/document/quadrilateral';

const ERROR = { icon: 'alert-circle', color: 'errorText' };
const HINT = { color: 'secondaryText' };

function getStatus({ page, pages, isPreviewShown, areButtonsShown }, t) {
  const problem = getCornersProblem(page);
  if (problem) {
    return { ...ERROR, message: t(`document.problems.${problem}`) };
  }
  const invalidPageIndex = findInvalidPageIndex(pages);
  if (invalidPageIndex >= 0) {
    return {
      ...ERROR,
      message: t('document.problems.otherPage', { pageNumber: invalidPageIndex + 1 }),
    };
  }
  if (isPreviewShown) {
    return { ...HINT, message: t('document.previewHint') };
  }
  if (areButtonsShown) {
    return { ...HINT, message: t('document.buttonsHint') };
  }
  if (!page.detectedCorners && hasBoundsCorners(page)) {
    return { icon: 'scan-outline', color: 'warningText', message: t('document.notDetected') };
  }
  return { ...HINT, message: t('document.dragHint') };
}

/** Says what to do next, or why Save is disabled. */
export function CropStatus(props) {
  const { t } = useTranslation();
  const { icon, color, message } = getStatus(props, t);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // Two lines high, so that a longer message does not resize the photo under the user's finger.
  const minHeight = 2 * TEXT_STYLES.footnote.lineHeight * fontScale;
  useAnnouncement(message);

  return (
    <View aria-live="polite" style={[styles.status, { minHeight }]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="footnote" color={color} isCentered style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    marginVertical: -6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  message: { flexShrink: 1 },
});
