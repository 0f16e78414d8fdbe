import { AppError } from '../../utils/AppError';

const SERVICE_NAMES = ['keyValueStorage', 'files', 'backend', 'mediaStorage'];
const SYNCHRONOUS_METHODS = ['getFileUri', 'subscribeToUser', 'getBytes', 'addCacheFile'];
const DISK_WRITE_METHODS = ['setItem', 'writeFile', 'writeCacheFile'];

/** `Before` faults strike before the call takes effect, and `After` faults before it returns. */
export const FAULT_TYPES = ['killBefore', 'killAfter', 'fullDisk', 'networkBefore', 'networkAfter'];

/**
 * Wraps every storage and network call of `services`. Once `arm()` is called, the fault strikes at
 * call number `faultIndex`. After a kill no call settles; a full disk stays full.
 */
export function createFaultInjector(services, { faultType, faultIndex = Infinity } = {}) {
  const state = { isArmed: false, callCount: 0, isKilled: false, isDiskFull: false };
  const pendingForever = new Promise(() => {});

  function killApp() {
    state.isKilled = true;
    return pendingForever;
  }

  async function runCall({ isNetwork, isDiskWrite }, call) {
    const fault = state.isArmed && state.callCount++ === faultIndex ? faultType : null;
    state.isDiskFull ||= fault === 'fullDisk';
    if (state.isKilled || fault === 'killBefore') {
      return killApp();
    }
    if (state.isDiskFull && isDiskWrite) {
      throw new AppError('STORAGE_FULL');
    }
    if (fault === 'networkBefore' && isNetwork) {
      throw new AppError('NETWORK_UNAVAILABLE');
    }
    const result = await call();
    if (fault === 'networkAfter' && isNetwork) {
      throw new AppError('NETWORK_UNAVAILABLE');
    }
    return state.isKilled || fault === 'killAfter' ? killApp() : result;
  }

  function wrapService(serviceName) {
    const isNetwork = serviceName === 'backend' || serviceName === 'mediaStorage';
    const entries = Object.entries(services[serviceName]).map(([name, method]) => {
      if (typeof method !== 'function' || SYNCHRONOUS_METHODS.includes(name)) {
        return [name, method];
      }
      const callKind = { isNetwork, isDiskWrite: DISK_WRITE_METHODS.includes(name) };
      return [name, (...args) => runCall(callKind, () => method(...args))];
    });
    return [serviceName, Object.fromEntries(entries)];
  }

  const wrappedServices = Object.fromEntries(
    SERVICE_NAMES.filter((name) => services[name]).map(wrapService),
  );
  return {
    services: { ...services, ...wrappedServices },
    state,
    arm: () => void (state.isArmed = true),
    killApp,
  };
}
