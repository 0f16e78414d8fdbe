import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LegalLinks } from '../../components/LegalLinks';
import { SPACING } from '../../constants/tokens';

/** Keeps the fixed footer from covering the plans at the largest text sizes. */
const MAX_NOTE_FONT_SCALE = 1.4;

/** The main button (`children`) with its terms (`note`). `restoreButton` joins the legal links. */
export function PurchaseFooter({ note, restoreButton, children }) {
  return (
    <View style={styles.footer}>
      {children}
      {Boolean(note) && (
        <AppText
          variant="caption"
          color="secondaryText"
          isCentered
          maxFontSizeMultiplier={MAX_NOTE_FONT_SCALE}
          style={styles.note}
        >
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
