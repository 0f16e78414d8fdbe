import { QueryObserver } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { createStoredValue } from '../createStoredValue.js';
import { reportUnexpectedError } from '../reportUnexpectedError.js';
import { subscribeToRetryEvents } from '../subscribeToRetryEvents.js';
import { createSignInActions } from './createSignInActions.js';

const QUERY_KEY_PREFIX = 'account';
const MAX_RETRY_COUNT = 3;
const INITIAL_STATE = { user: null, account: null, signInErrorCode: null };

/**
 * Holds the active `user` and its `account` (plan and quota), each null while unknown. Both are
 * cached on the device, because Auth and the account query need the network at startup.
 */
export function createAccountStore({ services, queryClient }) {
  const { backend, clock, connectivity, crashReporter, keyValueStorage } = services;
  const store = createStore(() => INITIAL_STATE);
  const cachedSession = createStoredValue(keyValueStorage, 'account');
  const accountQuery = new QueryObserver(queryClient, createQueryOptions(null));
  const reportError = (error) => reportUnexpectedError(crashReporter, error);
  let unsubscribers = [];

  function shouldRetry(failureCount, error) {
    const isTransient =
      error.code === ErrorCode.NETWORK_UNAVAILABLE || error.code === ErrorCode.SERVER_ERROR;
    return isTransient && connectivity.isOnline() && failureCount < MAX_RETRY_COUNT;
  }

  function createQueryOptions(uid) {
    return {
      queryKey: [QUERY_KEY_PREFIX, uid],
      queryFn: async () => {
        const reply = await backend.getOrCreateAccount({ timeZone: clock.getTimeZone() }, { uid });
        return reply.account;
      },
      enabled: uid !== null,
      networkMode: 'always',
      gcTime: Infinity,
      retry: shouldRetry,
    };
  }

  function setUser(user) {
    accountQuery.setOptions(createQueryOptions(user?.uid ?? null));
    store.setState({ user, account: accountQuery.getCurrentResult().data ?? null });
  }

  function handleQueryResult({ data: account }) {
    if (account && account.authId === store.getState().user?.uid) {
      store.setState({ account });
    }
  }

  function handleUserChange(user) {
    setUser(user);
    if (!user) {
      refreshAccount();
    }
  }

  /** Fetches the account again, creating the anonymous user if there is none. Never rejects. */
  async function refreshAccount() {
    try {
      setUser(await backend.getUser());
      await accountQuery.refetch();
    } catch (error) {
      reportError(error);
    }
  }

  /** Takes the account from a server reply, unless the reply belongs to another user. */
  function applyAccount(account) {
    if (!account || account.authId !== store.getState().user?.uid) {
      return;
    }
    const queryKey = [QUERY_KEY_PREFIX, account.authId];
    queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, account);
  }

  function cacheSession({ user, account }, previousState) {
    if (user !== previousState.user || account !== previousState.account) {
      cachedSession.write({ user, account }).catch(reportError);
    }
  }

  async function load() {
    const session = await cachedSession.read();
    if (session?.user) {
      queryClient.setQueryData([QUERY_KEY_PREFIX, session.user.uid], session.account ?? undefined);
      setUser(session.user);
    }
  }

  function start() {
    unsubscribers = [
      store.subscribe(cacheSession),
      accountQuery.subscribe(handleQueryResult),
      backend.subscribeToUser(handleUserChange),
      subscribeToRetryEvents(services, refreshAccount),
    ];
  }

  function stop() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    unsubscribers = [];
  }

  function reset() {
    setUser(null);
    queryClient.removeQueries({ queryKey: [QUERY_KEY_PREFIX] });
    store.setState(INITIAL_STATE);
  }

  return {
    ...store,
    ...createSignInActions({ backend, store, setUser, refreshAccount }),
    getUser: () => store.getState().user,
    getAccount: () => store.getState().account,
    applyAccount,
    refreshAccount,
    load,
    start,
    stop,
    reset,
  };
}
