import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRouter } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useServices } from '../../../contexts/ServicesContext';
import { parseVin } from '../../../functions/shared/parseVin';
import { useConfirmedBarcodes } from '../barcode/useConfirmedBarcodes';
import { CameraButton } from '../CameraButton';
import { PhotoCapture } from '../photo/PhotoCapture';

/** Photographs a car or a VIN plate. A VIN barcode opens the VIN field, which costs no analysis. */
export function VehicleCapture() {
  const { t } = useTranslation();
  const router = useRouter();
  const { clock } = useServices();
  const isScanningPausedRef = useRef(false);

  function openVinField(params) {
    isScanningPausedRef.current = true;
    router.replace({ pathname: '/vin', params });
  }

  useConfirmedBarcodes(({ rawValue }) => {
    const currentYear = new Date(clock.now()).getFullYear();
    const { vin, error } = parseVin(rawValue, { inputSource: 'barcode', currentYear });
    if (!error && !isScanningPausedRef.current) {
      notificationAsync(NotificationFeedbackType.Success);
      openVinField({ vin });
    }
  });

  function handleBusyChange(isBusy) {
    isScanningPausedRef.current = isBusy;
  }

  const entryProps = { label: t('vehicle.vin.enter'), onPress: () => openVinField() };
  return (
    <PhotoCapture
      hint={t('vehicle.captureHint')}
      onBusyChange={handleBusyChange}
      trailing={
        <CameraButton icon="keypad-outline" text={t('vehicle.vin.label')} {...entryProps} />
      }
      fallbackActions={<Button variant="plain" {...entryProps} />}
    />
  );
}
