import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useGuardedAction } from './useGuardedAction';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * While `confirmLeave` is set, going back (button, gesture or Android's back) waits for it to
 * resolve to true. Replacing the screen does not ask.
 */
export function useLeaveGuard(confirmLeave) {
  const navigation = useNavigation();

  const handleRemoval = useGuardedAction(async ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type) || (await confirmLeave())) {
      navigation.dispatch(action);
    }
  });

  usePreventRemove(Boolean(confirmLeave), handleRemoval);
}
