import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { SPACING } from '../constants/tokens';

export function Footnote({ text, isCentered }) {
  return (
    <AppText
      variant="footnote"
      color="secondaryText"
      isCentered={isCentered}
      style={styles.footnote}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingTop: 2, paddingHorizontal: SPACING.xs },
});
