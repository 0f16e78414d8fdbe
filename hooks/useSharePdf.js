import { useServices } from '../contexts/ServicesContext';
import { getPdfFile } from '../utils/document/documentRecord';
import { useShare } from './useShare';

/** Returns `sharePdf(scan)`, which shares a saved document under its current title. */
export function useSharePdf() {
  const { files } = useServices();
  const { shareFile } = useShare();

  return async function sharePdf(scan) {
    const bytes = await files.readFile(getPdfFile(scan).uri);
    await shareFile({ title: scan.title, extension: 'pdf', mimeType: 'application/pdf', bytes });
  };
}
