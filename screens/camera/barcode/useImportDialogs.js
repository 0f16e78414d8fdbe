import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/overlays/Dialog';
import { useDialogs } from '../../../hooks/useDialogs';
import { describeBarcode, getBarcodeSubtitle } from '../../../utils/barcode/describeBarcode';

export function useImportDialogs() {
  const { t } = useTranslation();
  const { chooseOption, showModal } = useDialogs();

  /** `problem` is a key of `barcode.problems`. */
  function showProblem(problem) {
    return showModal((close) => (
      <Dialog
        title={t(`barcode.problems.${problem}.title`)}
        message={t(`barcode.problems.${problem}.message`)}
        actions={[{ label: t('common.close'), variant: 'primary', onPress: close }]}
        onDismiss={close}
      />
    ));
  }

  /** Resolves to the only or the chosen element of `barcodes`, or undefined. */
  async function chooseBarcode(barcodes) {
    if (barcodes.length === 1) {
      return barcodes[0];
    }
    const options = barcodes.map((barcode) => {
      const { icon, title } = describeBarcode(barcode);
      return { barcode, icon, label: title, subtitle: getBarcodeSubtitle(barcode, t) };
    });
    const title = t('barcode.import.choiceTitle', { count: barcodes.length });
    const option = await chooseOption({ title, options });
    return option?.barcode;
  }

  return { showProblem, chooseBarcode };
}
