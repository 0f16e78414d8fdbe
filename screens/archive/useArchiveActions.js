import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useProgressTask } from '../../hooks/useProgressTask';
import { useShare } from '../../hooks/useShare';
import { AppError } from '../../utils/AppError';
import { ZIP_MIME_TYPE } from '../../utils/archive/archiveFormat';
import { createFileName } from '../../utils/createFileName';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { joinDetails, joinWords } from '../../utils/text/joinText';

/** Android's file providers give a ZIP file any of these types. */
const PICKER_MIME_TYPES = [
  ZIP_MIME_TYPE,
  'application/x-zip-compressed',
  'application/octet-stream',
];
const SUCCESS_STYLE = { tone: 'success', icon: 'checkmark-circle-outline' };

/** `outcome` holds the Notice props of the latest export or import, or null. */
export function useArchiveActions() {
  const { t } = useTranslation();
  const { clock, filePicker, files } = useServices();
  const { archive } = useStores();
  const { formatDate } = useDateFormats();
  const { shareUri } = useShare();
  const runTask = useProgressTask();
  const [outcome, setOutcome] = useState(null);

  const describeCounts = ({ scanCount, paletteCount }) => ({
    scans: t('archive.scanCount', { count: scanCount }),
    palettes: t('archive.paletteCount', { count: paletteCount }),
  });

  async function runOperation(direction, operation) {
    setOutcome(null);
    try {
      return await runTask(t(`archive.${direction}.running`), ({ signal, onFileProgress }) =>
        operation({ signal, onProgress: onFileProgress }),
      );
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
      const title = t(`archive.${direction}.refused`);
      setOutcome({
        tone: 'error',
        icon: 'alert-circle-outline',
        title,
        message: getErrorMessage(error, t),
      });
      return null;
    }
  }

  async function exportLibrary() {
    const fileName = createFileName(
      t('archive.fileName', { date: formatDate(clock.now()) }),
      'zip',
    );
    const summary = await runOperation('export', (options) =>
      archive.exportLibrary({ fileName, ...options }),
    );
    if (!summary) {
      return;
    }
    const shareArchive = () => shareUri(summary.uri, ZIP_MIME_TYPE);
    setOutcome({
      ...SUCCESS_STYLE,
      title: t('archive.export.done'),
      message: joinDetails(Object.values(describeCounts(summary))),
      actions: [{ label: t('archive.export.shareAgain'), onPress: shareArchive }],
    });
    shareArchive();
  }

  async function importLibrary() {
    const uri = await filePicker.pickFile({ mimeTypes: PICKER_MIME_TYPES });
    if (!uri) {
      return;
    }
    const summary = await runOperation('import', (options) => archive.importLibrary(uri, options));
    await files.removeUri(uri);
    if (!summary) {
      return;
    }
    const { skippedScanCount } = summary;
    const message = joinWords([
      t('archive.import.summary', describeCounts(summary)),
      skippedScanCount > 0 && t('archive.import.skipped', { count: skippedScanCount }),
    ]);
    setOutcome({ ...SUCCESS_STYLE, title: t('archive.import.done'), message });
  }

  return { outcome, exportLibrary, importLibrary };
}
