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
import { useVinImport } from './useVinImport';

/**
 * Photographs a car or a VIN plate. A VIN barcode, in view or in a gallery image, opens the VIN
 * field, which costs no analysis.
 */
export function VehicleCapture() {
  const { t } = useTranslation();
  const router = useRouter();
  const { clock } = useServices();
  const isBusyRef = useRef(false);
  const isLeavingRef = useRef(false);

  function openVinField(params) {
    isLeavingRef.current = true;
    router.replace({ pathname: '/vin', params });
  }

  /** Returns whether the barcode holds a VIN. */
  function openVinBarcode({ rawValue }) {
    const currentYear = new Date(clock.now()).getFullYear();
    const { vin, error } = parseVin(rawValue, { inputSource: 'barcode', currentYear });
    if (error) {
      return false;
    }
    notificationAsync(NotificationFeedbackType.Success);
    openVinField({ vin });
    return true;
  }

  const { importImages, decoderView } = useVinImport(openVinBarcode);
  useConfirmedBarcodes((barcode) => {
    if (!isBusyRef.current && !isLeavingRef.current) {
      openVinBarcode(barcode);
    }
  });

  function handleBusyChange(isBusy) {
    isBusyRef.current = isBusy;
  }

  const entryProps = { label: t('vehicle.vin.enter'), onPress: () => openVinField() };
  return (
    <>
      {decoderView}
      <PhotoCapture
        onImport={importImages}
        onBusyChange={handleBusyChange}
        trailing={
          <CameraButton icon="keypad-outline" text={t('vehicle.vin.label')} {...entryProps} />
        }
        fallbackActions={<Button variant="plain" {...entryProps} />}
      />
    </>
  );
}
