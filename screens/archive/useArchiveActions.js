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
import { describeContents, describeImport } from './describeSummary';

/** Android's file providers give a ZIP file any of these types. */
const PICKER_MIME_TYPES = [
  ZIP_MIME_TYPE,
  'application/x-zip-compressed',
  'application/octet-stream',
];
const SUCCESS_STYLE = { tone: 'success', icon: 'checkmark-circle-outline' };
const ERROR_STYLE = { tone: 'error', icon: 'alert-circle-outline' };

/** `outcomes` holds the Notice props of the latest operation, under `export` or `import`. */
export function useArchiveActions() {
  const { t } = useTranslation();
  const { clock, filePicker, files } = useServices();
  const { archive } = useStores();
  const { formatDate } = useDateFormats();
  const { shareUri } = useShare();
  const runTask = useProgressTask();
  const [outcomes, setOutcomes] = useState({});

  async function runOperation(direction, operation) {
    setOutcomes({});
    try {
      return await runTask(t(`archive.${direction}.running`), ({ signal, onFileProgress }) =>
        operation({ signal, onProgress: onFileProgress }),
      );
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
      const title = t(`archive.${direction}.refused`);
      setOutcomes({ [direction]: { ...ERROR_STYLE, title, message: getErrorMessage(error, t) } });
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
    setOutcomes({
      export: {
        ...SUCCESS_STYLE,
        title: t('archive.export.done'),
        message: describeContents(summary, t),
        actions: [{ label: t('archive.export.shareAgain'), onPress: shareArchive }],
      },
    });
    shareArchive();
  }

  async function importLibrary() {
    const uri = await filePicker.pickFile({ mimeTypes: PICKER_MIME_TYPES });
    if (!uri) {
      return;
    }
    try {
      const summary = await runOperation('import', (options) =>
        archive.importLibrary(uri, options),
      );
      if (summary) {
        setOutcomes({
          import: {
            ...SUCCESS_STYLE,
            title: t('archive.import.done'),
            message: describeImport(summary, t),
          },
        });
      }
    } finally {
      await files.removeUri(uri);
    }
  }

  return { outcomes, exportLibrary, importLibrary };
}
