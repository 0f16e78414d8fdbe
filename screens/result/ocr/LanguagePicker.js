import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { SearchField } from '../../../components/SearchField';
import { StateMessage } from '../../../components/StateMessage';
import { SPACING } from '../../../constants/tokens';
import { searchLanguages } from '../../../utils/text/searchLanguages';

/** Calls `onClose` with the chosen language code, or with nothing. The selected one comes first. */
export function LanguagePicker({ selectedCode, onClose }) {
  const { t, i18n } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = searchLanguages(query, i18n.language);
  const languages = [
    ...matches.filter(({ code }) => code === selectedCode),
    ...matches.filter(({ code }) => code !== selectedCode),
  ];

  return (
    <Sheet title={t('ocr.translateInto')} isTall onDismiss={() => onClose()}>
      <View style={styles.search}>
        <SearchField label={t('ocr.searchLanguages')} value={query} onChangeText={setQuery} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled">
        {languages.map(({ code, names, nativeName }) => (
          <ListRow
            key={code}
            role="radio"
            aria-label={names[i18n.language]}
            aria-checked={code === selectedCode}
            title={names[i18n.language]}
            value={nativeName}
            trailingIcon={code === selectedCode ? 'checkmark' : null}
            onPress={() => onClose(code)}
          />
        ))}
        {languages.length === 0 && (
          <StateMessage
            icon="language-outline"
            tone="violet"
            title={t('ocr.noLanguagesTitle')}
            message={t('ocr.noLanguagesMessage')}
          />
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
});
