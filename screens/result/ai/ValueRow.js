import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../constants/tokens';

/** A table row whose value matters more than its label. A long value wraps below the label. */
export function ValueRow({ label, value }) {
  return (
    <View accessible style={styles.row}>
      <AppText color="secondaryText" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="bodyMedium" style={styles.text}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.screen,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.md,
  },
  text: { flexShrink: 1 },
});
