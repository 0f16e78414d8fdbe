import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { SPACING } from '../../constants/tokens';

/** A progress bar under the text of `textKey`, which receives both counts. */
export function CountProgress({ textKey, doneCount, totalCount }) {
  const { t } = useTranslation();
  const label = t(textKey, { doneCount, totalCount });
  return (
    <View style={styles.progress}>
      <AppText variant="bodyMedium">{label}</AppText>
      <ProgressBar fraction={doneCount / Math.max(totalCount, 1)} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
});
