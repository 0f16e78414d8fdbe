import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { SPACING } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export function SaveFooter({ progress, canSave, onSave, onCancel }) {
  const { t } = useTranslation();
  const progressText = progress && t('document.savingPage', progress);
  useAnnouncement(progressText);

  if (!progress) {
    return (
      <Button
        icon="document-outline"
        label={t('document.savePdf')}
        disabled={!canSave}
        onPress={onSave}
      />
    );
  }
  return (
    <View style={styles.row}>
      <View aria-live="polite" style={styles.progress}>
        <AppText variant="bodyMedium">{progressText}</AppText>
        <ProgressBar
          fraction={(progress.pageNumber - 0.5) / progress.pageCount}
          label={t('document.savePdf')}
        />
      </View>
      <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.screen },
  progress: { flex: 1, gap: SPACING.sm },
});
