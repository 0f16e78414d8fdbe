import { useRef } from 'react';
import { useToast } from './useToast';

/** Wraps `action` so that calls are ignored while its promise is pending, and a failure is shown. */
export function useGuardedAction(action) {
  const { showError } = useToast();
  const isPendingRef = useRef(false);

  return async function runAction(...args) {
    if (isPendingRef.current) {
      return;
    }
    try {
      const result = action(...args);
      if (result?.then) {
        isPendingRef.current = true;
        await result;
      }
    } catch (error) {
      showError(error);
    } finally {
      isPendingRef.current = false;
    }
  };
}
