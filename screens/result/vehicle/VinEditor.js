import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Footnote } from '../../../components/Footnote';
import { useStores } from '../../../contexts/StoresContext';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useConfirmDiscardVin } from '../../vin/useConfirmDiscardVin';
import { useVinInput } from '../../vin/useVinInput';
import { VinField } from '../../vin/VinField';
import { VinPreview } from '../../vin/VinPreview';

/** The result's VIN field. A VIN that differs from the decoded one can be decoded into this scan. */
export function VinEditor({ scan }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { analysis } = useStores();
  const decodedVin = scan.result.payload.vinDecode?.vin;
  // A VIN whose decoding failed is offered again.
  const vinInput = useVinInput(scan.analysisInput?.vin ?? decodedVin ?? '');
  const { validVin } = vinInput;
  useLeaveGuard(useConfirmDiscardVin(vinInput));

  return (
    <>
      <VinField vinInput={vinInput} onScan={() => router.navigate('/camera?mode=vehicle')} />
      {validVin && validVin.vin !== decodedVin && (
        <>
          <VinPreview validVin={validVin} />
          <Button
            label={t('vehicle.vin.decode')}
            onPress={() => analysis.startAnalysis(scan.id, { vin: validVin.vin })}
          />
          <Footnote text={t('vehicle.vin.cost')} isCentered />
        </>
      )}
    </>
  );
}
