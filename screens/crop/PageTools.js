import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionTile } from '../../components/ActionTile';
import { SPACING } from '../../constants/tokens';
import {
  getBoundsCorners,
  getCornersProblem,
  hasBoundsCorners,
  hasSameCorners,
} from '../../utils/document/quadrilateral';

export function PageTools({
  page,
  pageCount,
  isPreviewShown,
  onTogglePreview,
  onChangeCorners,
  onRotate,
  onRetake,
  onReorder,
}) {
  const { t } = useTranslation();
  const canRestoreDetection =
    page.detectedCorners && !hasSameCorners(page.corners, page.detectedCorners);

  return (
    <View style={styles.row}>
      <ActionTile
        isInBar
        icon={isPreviewShown ? 'crop-outline' : 'eye-outline'}
        label={isPreviewShown ? t('document.crop') : t('document.preview')}
        disabled={getCornersProblem(page) !== null}
        onPress={onTogglePreview}
      />
      {canRestoreDetection ? (
        <ActionTile
          isInBar
          icon="scan-outline"
          label={t('document.auto')}
          onPress={() => onChangeCorners(page.detectedCorners)}
        />
      ) : (
        <ActionTile
          isInBar
          icon="expand-outline"
          label={t('document.noCrop')}
          disabled={hasBoundsCorners(page)}
          onPress={() => onChangeCorners(getBoundsCorners(page))}
        />
      )}
      <ActionTile isInBar icon="refresh-outline" label={t('document.rotate')} onPress={onRotate} />
      <ActionTile isInBar icon="camera-outline" label={t('document.retake')} onPress={onRetake} />
      <ActionTile
        isInBar
        icon="swap-vertical-outline"
        label={t('document.reorder')}
        disabled={pageCount < 2}
        onPress={onReorder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
