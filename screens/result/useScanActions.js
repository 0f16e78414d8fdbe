import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MODES } from '../../constants/modes';
import { useStores } from '../../contexts/StoresContext';
import { MAX_TITLE_CHARACTERS } from '../../functions/shared/limits';
import { useDialogs } from '../../hooks/useDialogs';
import { createScanTitle } from '../../utils/scans/scanRecord';

export function useScanActions(scan) {
  const { t } = useTranslation();
  const router = useRouter();
  const { analysis, scans } = useStores();
  const { confirmAction, promptText } = useDialogs();

  function toggleFavorite() {
    return scans.updateScan(scan.id, ({ favorite }) => ({ favorite: !favorite }));
  }

  async function renameScan() {
    const title = await promptText({
      title: t('result.renameTitle'),
      label: t('result.titleLabel'),
      initialValue: scan.title,
      maxLength: MAX_TITLE_CHARACTERS,
    });
    if (title) {
      await scans.updateScan(scan.id, () => ({
        title: createScanTitle(title),
        hasCustomTitle: true,
      }));
    }
  }

  function confirmReplacement() {
    return confirmAction({
      title: t('result.replace.title'),
      message: t('result.replace.message'),
      confirmLabel: t('result.actions.reanalyze'),
      isDestructive: true,
    });
  }

  async function reanalyzeScan() {
    if (scan.mode === 'document') {
      router.navigate(`/crop/${scan.id}`);
    } else if (!MODES[scan.mode].isAi) {
      router.navigate(`/camera?mode=${scan.mode}&scanId=${scan.id}`);
    } else if (!scans.getScan(scan.id).hasUserEdits || (await confirmReplacement())) {
      analysis.startAnalysis(scan.id);
    }
  }

  return { toggleFavorite, renameScan, reanalyzeScan };
}
