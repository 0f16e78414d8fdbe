import { useTranslation } from 'react-i18next';
import { ActionTile, ActionTileRow } from '../../components/ActionTile';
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
    <ActionTileRow>
      <ActionTile
        icon={isPreviewShown ? 'crop-outline' : 'eye-outline'}
        label={isPreviewShown ? t('document.crop') : t('document.preview')}
        disabled={getCornersProblem(page) !== null}
        onPress={onTogglePreview}
      />
      {canRestoreDetection ? (
        <ActionTile
          icon="scan-outline"
          label={t('document.auto')}
          onPress={() => onChangeCorners(page.detectedCorners)}
        />
      ) : (
        <ActionTile
          icon="expand-outline"
          label={t('document.noCrop')}
          disabled={hasBoundsCorners(page)}
          onPress={() => onChangeCorners(getBoundsCorners(page))}
        />
      )}
      <ActionTile icon="refresh-outline" label={t('document.rotate')} onPress={onRotate} />
      <ActionTile icon="camera-outline" label={t('document.retake')} onPress={onRetake} />
      <ActionTile
        icon="swap-vertical-outline"
        label={t('document.reorder')}
        disabled={pageCount < 2}
        onPress={onReorder}
      />
    </ActionTileRow>
  );
}
