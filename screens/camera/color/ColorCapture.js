import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Spinner } from '../../../components/Spinner';
import { useGoBack } from '../../../hooks/useGoBack';
import { useScan } from '../../../hooks/useScan';
import { useCamera } from '../CameraContext';
import { ImageColorPicker } from './ImageColorPicker';
import { LiveColorCapture } from './LiveColorCapture';
import { useColorImage } from './useColorImage';
import { useSaveColor } from './useSaveColor';

/** With the route parameter `scanId`, the color that is saved replaces that scan's result. */
export function ColorCapture() {
  const { t } = useTranslation();
  const { suspendCamera } = useCamera();
  const scan = useScan(useLocalSearchParams().scanId);
  const reanalyzedScan = scan?.mode === 'color' ? scan : null;
  const { image, isOpeningSavedImage, openImage, closeImage } = useColorImage(reanalyzedScan);
  const saveColor = useSaveColor(reanalyzedScan);
  const goBack = useGoBack();
  const isCameraCovered = image !== null || isOpeningSavedImage;

  useEffect(
    () => (isCameraCovered ? suspendCamera() : undefined),
    [isCameraCovered, suspendCamera],
  );

  if (image) {
    return (
      <ImageColorPicker
        image={image}
        initialPoint={image.isSaved ? reanalyzedScan?.samplePoint : null}
        onSave={saveColor}
        onClose={image.isSaved ? goBack : closeImage}
      />
    );
  }
  if (isOpeningSavedImage) {
    return (
      <Screen header={<ScreenHeader title={t('color.picker.title')} />}>
        <Spinner size="large" style={styles.spinner} />
      </Screen>
    );
  }
  return (
    <LiveColorCapture
      isModeLocked={reanalyzedScan !== null}
      onImport={openImage}
      onSave={saveColor}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
