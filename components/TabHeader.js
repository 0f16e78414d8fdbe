import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../constants/tokens';
import { Title } from './Title';

/** The large title of a tab. `children` are its actions. */
export function TabHeader({ title, variant = 'tabTitle', children }) {
  return (
    <View style={styles.header}>
      <Title variant={variant}>{title}</Title>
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
