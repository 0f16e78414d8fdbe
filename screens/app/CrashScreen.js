import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { StateMessage } from '../../components/StateMessage';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';

/** The router's error boundary. It renders outside the navigator, so it cannot use Screen. */
export function CrashScreen({ error, retry }) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StateMessage
        icon="construct-outline"
        tone="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.retry')} onPress={retry} />
      </StateMessage>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
