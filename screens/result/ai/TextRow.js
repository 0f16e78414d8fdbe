import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../constants/tokens';

/** A ListGroup row for sentences: `leading` stays at the first line, `children` follow the text. */
export function TextRow({ text, leading, children }) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.content}>
        <AppText selectable>{text}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingVertical: 14,
  },
  content: { flex: 1, gap: SPACING.sm },
});
