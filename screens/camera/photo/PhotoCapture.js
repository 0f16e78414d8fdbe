import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MODES } from '../../../constants/modes';
import { CameraButton } from '../CameraButton';
import { useCamera } from '../CameraContext';
import { CaptureControls } from '../CaptureControls';
import { FramingGuide } from '../FramingGuide';
import { usePhotoScan } from './usePhotoScan';

/** The overlay of an AI tool. `controlProps` add to or replace the CaptureControls' props. */
export function PhotoCapture(controlProps) {
  const { t } = useTranslation();
  const { mode } = useCamera();
  const { maxPageCount } = MODES[mode];
  const params = useLocalSearchParams();
  const { draftId, pageCount, analyzePhotos, addPages, analyzePages } = usePhotoScan(
    mode,
    params.draftId,
  );
  const [isMultiPage, setIsMultiPage] = useState(pageCount > 0);
  const [isBusy, setIsBusy] = useState(false);
  const handlePhotos = isMultiPage ? addPages : analyzePhotos;

  const nextButton = (
    <CameraButton
      isActive
      disabled={isBusy}
      label={t('camera.analyzePages', { count: pageCount })}
      text={t('camera.next', { pageCount })}
      largeTypeContent={{ icon: 'arrow-forward', text: String(pageCount) }}
      onPress={analyzePages}
    />
  );
  const multiPageSwitch = maxPageCount > 1 && (
    <CameraButton
      role="switch"
      aria-checked={isMultiPage}
      icon="copy-outline"
      label={t('camera.multiPage')}
      isActive={isMultiPage}
      onPress={() => setIsMultiPage(!isMultiPage)}
    />
  );

  return (
    <CaptureControls
      hint={isMultiPage ? t('camera.multiPageHint', { maxPageCount }) : t(`modes.${mode}.hint`)}
      guide={<FramingGuide />}
      onPhoto={handlePhotos}
      onImport={handlePhotos}
      onBusyChange={setIsBusy}
      importLimit={maxPageCount - pageCount}
      importTarget={{ draftId }}
      limitMessage={pageCount >= maxPageCount && t('camera.pageLimit', { maxPageCount })}
      trailing={pageCount > 0 ? nextButton : multiPageSwitch}
      {...controlProps}
    />
  );
}
