import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useProgressTask } from '../../hooks/useProgressTask';
import { useShare } from '../../hooks/useShare';
import { useSharePdf } from '../../hooks/useSharePdf';
import { writeZipFile } from '../../stores/archive/writeZipFile';
import { ZIP_MIME_TYPE } from '../../utils/archive/archiveFormat';
import { createFileName } from '../../utils/createFileName';
import { getPdfFile } from '../../utils/document/documentRecord';
import { getScanShareText } from '../../utils/results/describeScan';

/** Android refuses a share intent of about 1 MB. */
const MAX_SHARED_TEXT_CHARACTERS = 50_000;
const TEXT_SEPARATOR = '\n\n———\n\n';

/** Returns `shareScans(scans)`. The share sheet takes one item: a text, a PDF, or else a ZIP file. */
export function useShareScans() {
  const { t } = useTranslation();
  const { files } = useServices();
  const { shareText, shareUri } = useShare();
  const sharePdf = useSharePdf();
  const runTask = useProgressTask();

  const getText = (scan) => (getPdfFile(scan) ? '' : getScanShareText(scan, t));

  /** A scan that has neither a PDF nor a result is shared as its photos. */
  function createEntries(scan, index) {
    const baseName = `${index + 1} ${scan.title}`;
    const createFileEntry = (path, name) => ({ name, readBytes: () => files.readFile(path) });
    const pdfFile = getPdfFile(scan);
    const text = getText(scan);
    if (pdfFile) {
      return createFileEntry(pdfFile.uri, createFileName(baseName, 'pdf'));
    }
    if (text) {
      return {
        name: createFileName(baseName, 'txt'),
        readBytes: () => new TextEncoder().encode(text),
      };
    }
    return scan.imageUris.map((path, pageIndex) =>
      createFileEntry(path, createFileName(`${index + 1}.${pageIndex + 1} ${scan.title}`, 'jpg')),
    );
  }

  async function shareAsZip(scans) {
    const fileName = createFileName(t('history.sharedFileName'), 'zip');
    const uri = await runTask(t('history.sharing'), ({ signal, onFileProgress }) =>
      writeZipFile({
        files,
        fileName,
        entries: scans.flatMap(createEntries),
        signal,
        onProgress: onFileProgress,
      }),
    );
    if (uri) {
      shareUri(uri, ZIP_MIME_TYPE);
    }
  }

  return async function shareScans(scans) {
    const texts = scans.map(getText);
    const text = texts.join(TEXT_SEPARATOR);
    if (texts.every(Boolean) && text.length <= MAX_SHARED_TEXT_CHARACTERS) {
      shareText(text);
    } else if (scans.length === 1 && getPdfFile(scans[0])) {
      await sharePdf(scans[0]);
    } else {
      await shareAsZip(scans);
    }
  };
}
