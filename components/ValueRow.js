import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { SPACING } from '../constants/tokens';

const MAX_SHORT_VALUE_CHARACTERS = 12;

/** A table row whose value matters more than its label. A long label pushes it down a line. */
export function ValueRow({ label, value }) {
  const isLong = String(value).length > MAX_SHORT_VALUE_CHARACTERS;
  return (
    <View accessible style={styles.row}>
      <AppText color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodyMedium" style={[styles.value, isLong && styles.longValue]}>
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
    columnGap: SPACING.screen,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.md,
  },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  // Wraps beside the label instead of taking its full width below it.
  longValue: { flexBasis: '45%' },
});
