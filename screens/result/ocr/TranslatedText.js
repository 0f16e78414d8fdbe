import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { SPACING } from '../../../constants/tokens';
import { getLanguage } from '../../../functions/shared/languages';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { getDirectionStyle } from './getDirectionStyle';
import { TextActions } from './TextActions';

export function TranslatedText({ scan, isStale }) {
  const { t, i18n } = useTranslation();
  const { translatedText, targetLang } = scan.result;
  const languageName = getLanguage(targetLang).names[i18n.language];
  const content = {
    title: `${scan.title} (${targetLang})`,
    text: translatedText,
    languageCode: targetLang,
  };
  useAnnouncement(translatedText && t('ocr.translation'));

  return (
    <Section
      title={t('ocr.translation')}
      accessory={<Badge tone="violet" icon="language-outline" label={languageName} />}
    >
      <Card style={styles.card}>
        {isStale && (
          <Notice icon="time-outline" title={t('ocr.stale')} message={t('ocr.staleMessage')} />
        )}
        <AppText
          selectable
          aria-live="polite"
          color={isStale ? 'secondaryText' : 'text'}
          style={[styles.text, getDirectionStyle(translatedText)]}
        >
          {translatedText}
        </AppText>
        <TextActions scanId={scan.id} content={content} labelKey="ocr.translated" />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  text: { padding: SPACING.xs },
});
