import { useTranslation } from 'react-i18next';
import { useStores } from '../../../contexts/StoresContext';
import { useGoBack } from '../../../hooks/useGoBack';
import { useScan } from '../../../hooks/useScan';
import { getEditablePages } from '../../../utils/document/documentRecord';
import { CaptureControls } from '../CaptureControls';
import { FramingGuide } from '../FramingGuide';

/** Replaces one page's photo and returns to Crop. */
export function PageRetake({ scanId, pageId }) {
  const { t } = useTranslation();
  const { documents } = useStores();
  const goBack = useGoBack();
  const pageNumber = getEditablePages(useScan(scanId)).findIndex((page) => page.id === pageId) + 1;

  async function retakePage([sourceUri]) {
    await documents.retakePage(scanId, pageId, sourceUri);
    goBack();
  }

  return (
    <CaptureControls
      isModeLocked
      hint={t('document.retakeHint', { pageNumber })}
      guide={<FramingGuide />}
      onPhoto={retakePage}
      onImport={retakePage}
      importTarget={{ scanId, retakePageId: pageId }}
    />
  );
}
