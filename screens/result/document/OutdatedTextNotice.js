import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useStores } from '../../../contexts/StoresContext';
import { useShare } from '../../../hooks/useShare';
import { useToast } from '../../../hooks/useToast';
import {
  addExtractions,
  getOutdatedText,
  listOutdatedExtractions,
  removeOutdatedExtractions,
} from '../../../utils/results/extractions';

/** Offers the extracted text of pages that have changed since, if there is any. */
export function OutdatedTextNotice({ scan }) {
  const { t } = useTranslation();
  const { scans } = useStores();
  const { copyText } = useShare();
  const { showUndoToast } = useToast();
  const outdatedExtractions = listOutdatedExtractions(scan);

  if (outdatedExtractions.length === 0) {
    return null;
  }

  async function removeText() {
    await scans.updateScan(scan.id, removeOutdatedExtractions);
    showUndoToast(t('document.outdatedText.removed'), () =>
      scans.updateScan(scan.id, (current) => addExtractions(current, outdatedExtractions)),
    );
  }

  return (
    <Notice
      title={t('document.outdatedText.title')}
      message={t('document.outdatedText.message')}
      actions={[
        { label: t('document.outdatedText.copy'), onPress: () => copyText(getOutdatedText(scan)) },
        { label: t('document.outdatedText.remove'), onPress: removeText },
      ]}
    />
  );
}
