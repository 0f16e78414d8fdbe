import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LegalLinks } from '../../components/LegalLinks';
import { SPACING } from '../../constants/tokens';

/** The main button (`children`) with its terms (`note`). `restoreButton` joins the legal links. */
export function PurchaseFooter({ note, restoreButton, children }) {
  return (
    <View style={styles.footer}>
      {children}
      {Boolean(note) && (
        <AppText variant="caption" color="secondaryText" isCentered style={styles.note}>
          {note}
        </AppText>
      )}
      <LegalLinks>{restoreButton}</LegalLinks>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginBottom: -SPACING.sm },
  note: { marginTop: SPACING.md },
});
