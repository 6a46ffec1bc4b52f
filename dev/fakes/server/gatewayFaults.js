/** How a call can go wrong. Each takes the function that performs the call. */
export const GATEWAY_FAULTS = {
  hang: () => new Promise(() => {}),
  fail: () => Promise.reject(new Error('The fake gateway failed before the call took effect')),
  async 'lose-response'(performCall) {
    await performCall();
    throw new Error('The fake gateway lost the response after the call took effect');
  },
};

const getFaultId = (methodName) => `gateway-fault-${methodName}`;

/** Wraps `methods`, and adds `setFault`, which makes the next `callCount` calls of one method go wrong. */
export function addFaultInjection(store, methods) {
  async function consumeFault(methodName) {
    if (!(await store.get(getFaultId(methodName)))?.remainingCount) return null;
    let faultName = null;
    await store.update(getFaultId(methodName), (fault) => {
      faultName = fault.remainingCount > 0 ? fault.faultName : null;
      return { ...fault, remainingCount: Math.max(fault.remainingCount - 1, 0) };
    });
    return faultName;
  }

  const wrapMethod = (methodName) => async (input) => {
    const performCall = () => methods[methodName](input);
    const faultName = await consumeFault(methodName);
    return faultName ? GATEWAY_FAULTS[faultName](performCall) : performCall();
  };

  return {
    ...Object.fromEntries(Object.keys(methods).map((methodName) => [methodName, wrapMethod(methodName)])),

    async setFault(methodName, faultName, callCount = 1) {
      await store.update(getFaultId(methodName), () => ({ faultName, remainingCount: callCount }));
    },
  };
}
