import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../constants/tokens';
import { AppText } from './AppText';

/** The large title of a tab. `children` are its actions. */
export function TabHeader({ title, variant = 'tabTitle', children }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant={variant}>
        {title}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.tallRow,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
  },
  actions: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
});
