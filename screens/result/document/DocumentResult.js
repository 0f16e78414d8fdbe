import { Redirect, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActionTile, ActionTileRow } from '../../../components/ActionTile';
import { AppText } from '../../../components/AppText';
import { Badge, BadgeRow } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { useSharePdf } from '../../../hooks/useSharePdf';
import { getPdfFile } from '../../../utils/document/documentRecord';
import { formatByteCount } from '../../../utils/formatByteCount';
import { useScanActions } from '../useScanActions';
import { OutdatedTextNotice } from './OutdatedTextNotice';
import { PageGrid } from './PageGrid';

export function DocumentResult({ scan }) {
  const { t } = useTranslation();
  const router = useRouter();
  const sharePdf = useSharePdf();
  const { renameScan, reanalyzeScan } = useScanActions(scan);
  const pdfFile = getPdfFile(scan);

  if (!pdfFile) {
    return <Redirect href={`/crop/${scan.id}`} />;
  }

  const openPage = (pageNumber) => router.navigate(`/pdf/${scan.id}?pageNumber=${pageNumber}`);

  return (
    <>
      {scan.draftPages && (
        <Notice
          message={t('document.unsavedEdits')}
          actions={[{ label: t('document.continueEditing'), onPress: reanalyzeScan }]}
        />
      )}
      <Card>
        <AppText role="heading" variant="subtitle" selectable>
          {scan.title}
        </AppText>
        <BadgeRow>
          <Badge tone="accent" icon="document-text-outline" label={t('document.pdf')} />
          <Badge label={t('document.pageCount', { count: scan.pages.length })} />
          <Badge label={formatByteCount(pdfFile.byteCount, t)} />
        </BadgeRow>
        <Button
          icon="share-outline"
          label={t('document.sharePdf')}
          onPress={() => sharePdf(scan)}
        />
        <ActionTileRow>
          <ActionTile
            icon="eye-outline"
            label={t('document.viewPdf')}
            onPress={() => openPage(1)}
          />
          <ActionTile icon="crop-outline" label={t('document.editPages')} onPress={reanalyzeScan} />
          <ActionTile icon="create-outline" label={t('common.rename')} onPress={renameScan} />
        </ActionTileRow>
      </Card>
      <OutdatedTextNotice scan={scan} />
      <Section title={t('document.pages')}>
        <PageGrid pages={scan.pages} onOpenPage={openPage} />
      </Section>
    </>
  );
}
