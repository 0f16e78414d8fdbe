import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';
import { useStores } from '../contexts/StoresContext';
import { getRemainingCount } from '../utils/account/getRemainingCount';

/** `account` and `remainingCount` are null until the plan is known. An anonymous user is signed out. */
export function useAccount() {
  const { clock } = useServices();
  const accountStore = useStores().account;
  const user = useStore(accountStore, (state) => state.user);
  const account = useStore(accountStore, (state) => state.account);

  return {
    account,
    user,
    isSignedIn: user !== null && !user.isAnonymous,
    isPremium: account?.plan === 'premium',
    remainingCount: account && getRemainingCount(account, clock.now()),
  };
}
