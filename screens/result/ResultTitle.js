import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../constants/tokens';

/** The scan's title. `children`, such as badges and a summary, stand below it. */
export function ResultTitle({ scan, children }) {
  return (
    <View style={styles.block}>
      <AppText role="heading" variant="title" selectable>
        {scan.title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
});
