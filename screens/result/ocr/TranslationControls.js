import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Footnote } from '../../../components/Footnote';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RADII, SPACING } from '../../../constants/tokens';
import { useStores } from '../../../contexts/StoresContext';
import { useTheme } from '../../../contexts/ThemeContext';
import { getLanguage } from '../../../functions/shared/languages';
import { useDialogs } from '../../../hooks/useDialogs';
import { getDefaultTargetLang, isTranslationStale } from '../../../utils/results/ocr';
import { LanguagePicker } from './LanguagePicker';
import { TranslationError } from './TranslationError';
import { useTranslationRequest } from './useTranslationRequest';

export function TranslationControls({ scan, editor }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { settings } = useStores();
  const { showModal } = useDialogs();
  const savedTargetLang = useStore(settings, (state) => state.targetLang);
  // Chosen once: an edit clears `sourceLang`, which must not change the target.
  const [defaultTargetLang] = useState(
    scan.result.targetLang ?? getDefaultTargetLang(scan.result.sourceLang, i18n.language),
  );
  const targetLang = savedTargetLang ?? defaultTargetLang;
  const languageName = getLanguage(targetLang).names[i18n.language];
  const request = useTranslationRequest(scan, editor, targetLang);
  const isUpToDate =
    scan.result.targetLang === targetLang && !isTranslationStale(scan.result, editor.text);
  const idleLabel = t(isUpToDate ? 'ocr.translateAgain' : 'ocr.translate');

  async function chooseLanguage() {
    const code = await showModal((close) => (
      <LanguagePicker selectedCode={targetLang} onClose={close} />
    ));
    if (code) {
      await settings.updateSettings({ targetLang: code });
    }
  }

  return (
    <Card style={styles.card}>
      <View style={[styles.picker, { backgroundColor: colors.control }]}>
        <ListRow
          title={t('ocr.translateInto')}
          value={languageName}
          aria-label={t('ocr.translateIntoLanguage', { language: languageName })}
          leading={<Icon name="language-outline" color="violetText" />}
          trailingIcon="chevron-down"
          disabled={request.isTranslating}
          onPress={chooseLanguage}
        />
      </View>
      {request.errorCode && <TranslationError errorCode={request.errorCode} />}
      <Button
        label={request.isTranslating ? t('ocr.translating') : idleLabel}
        variant={isUpToDate ? 'secondary' : 'primary'}
        isBusy={request.isTranslating}
        onPress={request.translateText}
      />
      {request.isTranslating ? (
        <Button
          variant="plain"
          label={t('common.cancel')}
          aria-label={t('ocr.cancelTranslation')}
          onPress={request.cancelTranslation}
        />
      ) : (
        <Footnote text={t('ocr.translationCost')} isCentered />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  picker: { borderRadius: RADII.control, overflow: 'hidden' },
});
