import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ModalFrame } from './ModalFrame';

/**
 * `actions` is a list of Button props. Two stand side by side if they fit; more are stacked.
 * They stay in view while long content scrolls.
 */
export function Dialog({ title, message, actions, onDismiss, children }) {
  const insets = useSafeAreaInsets();
  const isRow = actions.length <= 2;
  useAnnouncement(title);

  return (
    <ModalFrame title={title} justifyContent="center" onDismiss={onDismiss}>
      <Card style={[styles.card, { marginBottom: insets.bottom + SPACING.screen }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText role="heading" variant="header">
            {title}
          </AppText>
          {Boolean(message) && <AppText color="secondaryText">{message}</AppText>}
          {children}
        </ScrollView>
        <View style={[styles.actions, isRow && styles.actionRow]}>
          {actions.map((action) => (
            <Button
              key={action.label}
              variant="secondary"
              style={isRow && styles.rowAction}
              {...action}
            />
          ))}
        </View>
      </Card>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  card: { width: '88%', maxWidth: 380, flexShrink: 1, gap: 0, padding: 0, overflow: 'hidden' },
  content: { gap: SPACING.md, padding: SPACING.card, paddingBottom: SPACING.xs },
  actions: { gap: SPACING.sm, padding: SPACING.card, paddingTop: SPACING.md },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap-reverse' },
  rowAction: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
