import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/tokens';
import { AppText } from './AppText';

/** A titled block. `accessory` is a Badge, a TextButton or a caption at the title's end. */
export function Section({ title, accessory, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="section" color="secondaryText" style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  header: {
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
