const METERED_CALL_NAMES = ['analyze', 'translate', 'decodeVin'];

/**
 * Returns `backend` with metered calls that first register `devSettings.modelBehavior` for their
 * own requestId. The stand-in model therefore misbehaves for this device only.
 */
export function withModelBehavior(backend, { devSettings, devServer }) {
  const calls = METERED_CALL_NAMES.map((callName) => [
    callName,
    async (data, options) => {
      const { modelBehavior, isOffline } = devSettings.getState();
      if (modelBehavior !== 'normal' && !isOffline) {
        await devServer.setModelBehavior(data.requestId, modelBehavior);
      }
      return backend[callName](data, options);
    },
  ]);
  return { ...backend, ...Object.fromEntries(calls) };
}
