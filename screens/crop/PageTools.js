import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionTile } from '../../components/ActionTile';
import { SIZES, SPACING } from '../../constants/tokens';
import {
  getBoundsCorners,
  getCornersProblem,
  hasBoundsCorners,
  hasSameCorners,
} from '../../utils/document/quadrilateral';

function Tool(props) {
  return <ActionTile style={styles.tool} {...props} />;
}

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
      <Tool
        icon={isPreviewShown ? 'crop-outline' : 'eye-outline'}
        label={isPreviewShown ? t('document.crop') : t('document.preview')}
        disabled={getCornersProblem(page) !== null}
        onPress={onTogglePreview}
      />
      {canRestoreDetection ? (
        <Tool
          icon="scan-outline"
          label={t('document.auto')}
          onPress={() => onChangeCorners(page.detectedCorners)}
        />
      ) : (
        <Tool
          icon="expand-outline"
          label={t('document.noCrop')}
          disabled={hasBoundsCorners(page)}
          onPress={() => onChangeCorners(getBoundsCorners(page))}
        />
      )}
      <Tool icon="refresh-outline" label={t('document.rotate')} onPress={onRotate} />
      <Tool icon="camera-outline" label={t('document.retake')} onPress={onRetake} />
      <Tool
        icon="swap-vertical-outline"
        label={t('document.reorder')}
        disabled={pageCount < 2}
        onPress={onReorder}
      />
    </View>
  );
}

// Five tools fit one row of a 320-point screen.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  tool: {
    minWidth: 54,
    minHeight: SIZES.button,
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: SPACING.xs,
  },
});
