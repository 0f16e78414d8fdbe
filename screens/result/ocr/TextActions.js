import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActionTile, ActionTileRow } from '../../../components/ActionTile';
import { useShare } from '../../../hooks/useShare';
import { useTextExport } from './useTextExport';

/** Copy and export for `content`, a `{ title, text, languageCode }`. `labelKey` names the text. */
export function TextActions({ scanId, content, labelKey }) {
  const { t } = useTranslation();
  const { copyText } = useShare();
  const exportText = useTextExport(scanId);
  const pdfExport = useMutation({
    mutationFn: () => exportText('pdf', content),
    networkMode: 'always',
  });
  const isEmpty = content.text.trim() === '';

  return (
    <ActionTileRow>
      <ActionTile
        icon="copy-outline"
        label={t('common.copy')}
        aria-label={t(`${labelKey}.copy`)}
        disabled={isEmpty}
        onPress={() => copyText(content.text)}
      />
      <ActionTile
        icon="document-text-outline"
        label={t('ocr.txt')}
        aria-label={t(`${labelKey}.txt`)}
        disabled={isEmpty}
        onPress={() => exportText('txt', content)}
      />
      <ActionTile
        icon={pdfExport.isPending ? 'hourglass-outline' : 'document-outline'}
        label={t('ocr.pdf')}
        aria-label={t(`${labelKey}.pdf`)}
        aria-busy={pdfExport.isPending}
        disabled={isEmpty}
        onPress={pdfExport.mutateAsync}
      />
    </ActionTileRow>
  );
}
