import { useServices } from '../../../contexts/ServicesContext';
import { useStores } from '../../../contexts/StoresContext';
import { useShare } from '../../../hooks/useShare';
import { createTextHtml } from '../../../utils/text/createTextHtml';

const MIME_TYPES = { txt: 'text/plain', pdf: 'application/pdf' };

/** Returns `exportText(format, { title, text, languageCode })`, where `format` is txt or pdf. */
export function useTextExport(scanId) {
  const { clock, createId, printer } = useServices();
  const { scans } = useStores();
  const { shareFile } = useShare();

  /** The scan keeps its newest export of each format. */
  async function storeExportFile(format, bytes) {
    const uri = await scans.storeFile(scanId, format, bytes);
    const exportFile = {
      id: createId(),
      format,
      uri,
      createdAt: clock.now(),
      byteCount: bytes.length,
    };
    await scans.updateScan(scanId, ({ exportFiles = [] }) => ({
      exportFiles: [...exportFiles.filter((file) => file.format !== format), exportFile],
    }));
  }

  return async function exportText(format, content) {
    const bytes =
      format === 'pdf'
        ? await printer.createPdfFromHtml(createTextHtml(content))
        : new TextEncoder().encode(content.text);
    await storeExportFile(format, bytes);
    await shareFile({
      title: content.title,
      extension: format,
      mimeType: MIME_TYPES[format],
      bytes,
    });
  };
}
