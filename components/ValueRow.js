import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { SPACING } from '../constants/tokens';

/** A table row whose value matters more than its label. A long label pushes it down a line. */
export function ValueRow({ label, value }) {
  return (
    <View accessible style={styles.row}>
      <AppText color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodyMedium" style={styles.value}>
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
  value: { flexGrow: 1, flexBasis: '45%', textAlign: 'right' },
});
