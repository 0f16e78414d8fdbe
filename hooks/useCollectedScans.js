import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useStores } from '../contexts/StoresContext';
import { selectCollectedScans } from '../stores/barcodes/createBarcodeCollection';
import { joinDetails } from '../utils/text/joinText';

/** The scans of continuous scanning, and their totals as text: "3 codes · 7 scans". */
export function useCollectedScans() {
  const { t } = useTranslation();
  const collectedScans = useStore(useStores().scans, useShallow(selectCollectedScans));
  const totalCount = collectedScans.reduce((sum, scan) => sum + scan.collection.count, 0);
  const summary = joinDetails([
    t('barcode.collection.codeCount', { count: collectedScans.length }),
    t('barcode.collection.totalCount', { count: totalCount }),
  ]);
  return { collectedScans, summary };
}
