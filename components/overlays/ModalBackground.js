import { StyleSheet, View } from 'react-native';
import { useHasModal } from '../../hooks/useHasModal';

/** Hides `children` from TalkBack while a modal is open. Only iOS reads the modal's `aria-modal`. */
export function ModalBackground({ children }) {
  const hasModal = useHasModal();

  return (
    <View
      // Otherwise the view exists only during a modal, and the native stack is reattached each time.
      collapsable={false}
      importantForAccessibility={hasModal ? 'no-hide-descendants' : 'auto'}
      style={styles.background}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
