import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Caption } from '../../../components/Caption';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { TextField } from '../../../components/TextField';
import { SPACING } from '../../../constants/tokens';
import { getLanguage } from '../../../functions/shared/languages';
import { countCharacters } from '../../../functions/shared/validateTranslation';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { getErrorMessage } from '../../../utils/getErrorMessage';
import { isTranslationStale } from '../../../utils/results/ocr';
import { joinDetails } from '../../../utils/text/joinText';
import { ResultHeading } from '../ai/ResultHeading';
import { SourcePhotos } from '../ai/SourcePhotos';
import { getDirectionStyle } from './getDirectionStyle';
import { TextActions } from './TextActions';
import { TranslatedText } from './TranslatedText';
import { TranslationControls } from './TranslationControls';
import { useEditableText } from './useEditableText';

export function OcrResult({ scan }) {
  const { t, i18n } = useTranslation();
  const { confirmAction } = useDialogs();
  const editor = useEditableText(scan);
  const { text, saveError } = editor;
  const { sourceLang, translatedText } = scan.result;
  const subtitle = joinDetails([
    getLanguage(sourceLang)?.names[i18n.language],
    t('ocr.characterCount', { count: countCharacters(text) }),
  ]);

  function confirmDiscard() {
    return confirmAction({
      title: t('ocr.saveFailedTitle'),
      message: t('ocr.discardMessage'),
      confirmLabel: t('ocr.discard'),
      isDestructive: true,
    });
  }
  useLeaveGuard(saveError ? confirmDiscard : null);

  return (
    <>
      <ResultHeading scan={scan} subtitle={subtitle} />
      <Section title={t('ocr.text')} accessory={<Caption text={t('ocr.editHint')} />}>
        <Card style={styles.card}>
          <TextField
            label={t('ocr.text')}
            isLabelHidden
            placeholder={t('ocr.placeholder')}
            multiline
            value={text}
            onChangeText={editor.changeText}
            style={[styles.editor, getDirectionStyle(text)]}
          />
          {saveError && (
            <Notice
              tone="error"
              icon="alert-circle-outline"
              title={t('ocr.saveFailedTitle')}
              message={getErrorMessage(saveError, t)}
              actions={[{ label: t('ocr.saveAgain'), onPress: editor.saveText }]}
            />
          )}
          <TextActions
            scanId={scan.id}
            content={{ title: scan.title, text, languageCode: sourceLang }}
            labelKey="ocr.original"
          />
        </Card>
      </Section>
      <TranslationControls scan={scan} editor={editor} />
      {Boolean(translatedText) && (
        <TranslatedText scan={scan} isStale={isTranslationStale(scan.result, text)} />
      )}
      <SourcePhotos paths={scan.imageUris} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  editor: { height: 248, lineHeight: 22 },
});
