import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeType } from '../../hooks/useIsLargeType';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ModalFrame } from './ModalFrame';

/**
 * `actions` is a list of Button props. Two stand side by side if they fit; more are stacked.
 * They stay in view while long content scrolls. Under large type they would hide a warning or a
 * field, so they scroll too.
 */
export function Dialog({ title, message, actions, onDismiss, children }) {
  const insets = useSafeAreaInsets();
  const isLargeType = useIsLargeType();
  const isRow = actions.length <= 2;
  useAnnouncement(title);

  const buttons = (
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
  );

  return (
    <ModalFrame title={title} justifyContent="center" onDismiss={onDismiss}>
      <Card style={[styles.card, { marginBottom: insets.bottom + SPACING.screen }]}>
        <ScrollView keyboardShouldPersistTaps="handled">
          <View style={styles.content}>
            <AppText role="heading" variant="header">
              {title}
            </AppText>
            {Boolean(message) && <AppText color="secondaryText">{message}</AppText>}
            {children}
          </View>
          {isLargeType && buttons}
        </ScrollView>
        {!isLargeType && buttons}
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
