import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/Thumbnail';
import { MODES } from '../../constants/modes';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { useDialogs } from '../../hooks/useDialogs';
import { createExtractionSource } from '../../utils/results/extractions';
import { splitIntoChunks } from '../../utils/splitIntoChunks';

const TARGET_MODES = ['ocr', 'study', 'math'];

/** The menu option that analyzes the scan's images with another tool, or null if it has none. */
export function useSendToToolOption(scan) {
  const { t } = useTranslation();
  const router = useRouter();
  const { files } = useServices();
  const { analysis, scans } = useStores();
  const { chooseOption } = useDialogs();
  const imagePaths = scan.pages?.map((page) => page.renderedUri) ?? scan.imageUris;

  function chooseTool() {
    const options = TARGET_MODES.filter((mode) => mode !== scan.mode).map((mode) => ({
      mode,
      icon: MODES[mode].icon,
      label: t(`result.send.${mode}`),
      subtitle: t('result.send.cost'),
    }));
    return chooseOption({ title: t('result.send.title'), options });
  }

  /** Asks only when there are more pages than one analysis of `mode` takes. */
  function choosePages(mode) {
    const { maxPageCount } = MODES[mode];
    const options = splitIntoChunks(imagePaths, maxPageCount).map((paths, chunkIndex) => {
      const pageIndex = chunkIndex * maxPageCount;
      const range = { first: pageIndex + 1, last: pageIndex + paths.length };
      const label = paths.length > 1 ? t('result.send.pages', range) : t('result.send.page', range);
      const thumbnailPath = scan.pages?.[pageIndex].renderedThumbnailUri ?? paths[0];
      return { paths, pageIndex, label, leading: <Thumbnail path={thumbnailPath} /> };
    });
    return options.length > 1
      ? chooseOption({ title: t('result.send.whichPages'), options })
      : options[0];
  }

  async function sendToTool() {
    const tool = await chooseTool();
    const pages = tool && (await choosePages(tool.mode));
    if (!pages) {
      return;
    }
    const newScan = await scans.createScan(
      {
        mode: tool.mode,
        title: scan.title,
        source: createExtractionSource(scan, pages.pageIndex, pages.paths.length),
      },
      { sourceUris: pages.paths.map((path) => files.getFileUri(path)) },
    );
    analysis.startAnalysis(newScan.id);
    router.push(`/result/${newScan.id}`);
  }

  return imagePaths.length > 0
    ? { icon: 'arrow-redo-outline', label: t('result.send.title'), run: sendToTool }
    : null;
}
