import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { SPACING } from '../../constants/tokens';
import { useStores } from '../../contexts/StoresContext';

/** Tells of stored records that could not be parsed, if there are any. */
export function UnreadableNotice() {
  const { t } = useTranslation();
  const unreadableCount = useStore(useStores().scans, (state) => state.unreadableCount);
  if (unreadableCount === 0) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Notice
        icon="warning-outline"
        message={t('history.unreadable', { count: unreadableCount })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.sm },
});
