import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Title } from '../../components/Title';
import { SPACING } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompact } from '../../hooks/useIsCompact';

/** `form` comes from useSignInForm, `children` are its fields, and `alternatives` are Buttons. */
export function StepLayout({ icon, title, message, form, submitLabel, alternatives, children }) {
  const isCompact = useIsCompact();
  useAnnouncement(title);

  return (
    <View style={styles.step}>
      <View aria-live="polite" style={styles.heading}>
        {!isCompact && <IconTile icon={icon} size={56} />}
        <Title style={!isCompact && styles.titleBelowIcon}>{title}</Title>
        <AppText color="secondaryText">{message}</AppText>
      </View>
      {children}
      {form.errors.form && (
        <Notice tone="error" icon="alert-circle-outline" message={form.errors.form} />
      )}
      <View style={styles.actions}>
        <Button label={submitLabel} isBusy={form.isBusy} onPress={form.submitForm} />
        {alternatives}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: SPACING.screen, paddingHorizontal: SPACING.xs },
  heading: { gap: SPACING.xs, marginBottom: SPACING.xs },
  titleBelowIcon: { marginTop: SPACING.md },
  actions: { gap: SPACING.sm },
});
