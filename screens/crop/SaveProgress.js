import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateMessage } from '../../components/StateMessage';
import { SPACING } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export function SaveProgress({ progress, onCancel }) {
  const { t } = useTranslation();
  const pageText = t('document.pageOfCount', progress);
  useAnnouncement(pageText);

  return (
    <Screen
      header={<ScreenHeader />}
      footer={<Button variant="outline" label={t('common.cancel')} onPress={onCancel} />}
    >
      <StateMessage
        icon="document-text-outline"
        title={t('document.savingTitle')}
        message={t('document.savingMessage')}
      >
        <View aria-live="polite" style={styles.progress}>
          <ProgressBar
            fraction={(progress.pageNumber - 0.5) / progress.pageCount}
            label={t('document.savingTitle')}
          />
          <AppText variant="section" isCentered>
            {pageText}
          </AppText>
        </View>
      </StateMessage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Yoga sizes an automatic width by the bar's percentage, so the bar would grow with the progress.
  progress: { width: 240, alignSelf: 'center', gap: SPACING.md },
});
