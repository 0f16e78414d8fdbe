import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { MissingScanScreen } from '../../components/MissingScanScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../contexts/ServicesContext';
import { useScan } from '../../hooks/useScan';
import { useSharePdf } from '../../hooks/useSharePdf';
import { getPdfFile } from '../../utils/document/documentRecord';
import { PageImageList } from './PageImageList';

export function PdfScreen() {
  const { t } = useTranslation();
  const { scanId, pageNumber } = useLocalSearchParams();
  const { files, PdfViewer } = useServices();
  const scan = useScan(scanId);
  const sharePdf = useSharePdf();
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const handleError = useCallback(() => setHasViewerFailed(true), []);

  if (!scan?.pages) {
    return <MissingScanScreen />;
  }

  const header = (
    <ScreenHeader title={scan.title}>
      <IconButton
        icon="share-outline"
        label={t('document.sharePdf')}
        onPress={() => sharePdf(scan)}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header} isScrollable={false}>
      {hasViewerFailed ? (
        <PageImageList pages={scan.pages} />
      ) : (
        <PdfViewer
          uri={files.getFileUri(getPdfFile(scan).uri)}
          pageNumber={Number(pageNumber) || 1}
          onError={handleError}
        />
      )}
    </Screen>
  );
}
