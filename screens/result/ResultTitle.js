import { StyleSheet, View } from 'react-native';
import { Title } from '../../components/Title';
import { SPACING } from '../../constants/tokens';

/** The scan's title. `children`, such as badges and a summary, stand below it. */
export function ResultTitle({ scan, children }) {
  return (
    <View style={styles.block}>
      <Title selectable>{scan.title}</Title>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
});
