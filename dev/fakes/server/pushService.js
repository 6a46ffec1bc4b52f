const NEW_DEVICE = { isDead: false, pushes: [], takenCount: 0 };

/**
 * Captures each device's pushes.
 *
 * @returns {import('../../../functions/providers.js').ServerPushService}
 */
export function createFakePushService(store) {
  const readDevice = async (token) => (await store.get(`device-${token}`)) ?? NEW_DEVICE;
  const updateDevice = (token, getUpdatedRecord) =>
    store.update(`device-${token}`, (device) => getUpdatedRecord(device ?? NEW_DEVICE));

  return {
    async register({ token }) {
      await updateDevice(token, (device) => device);
    },

    async send(devices, push) {
      const deadTokens = [];
      for (const { token } of devices) {
        const { isDead } = await updateDevice(token, (device) =>
          device.isDead ? device : { ...device, pushes: [...device.pushes, push] },
        );
        if (isDead) deadTokens.push(token);
      }
      return { deadTokens };
    },

    // The methods below are the device's side, and not part of the interface.

    invalidateToken: (token) => updateDevice(token, (device) => ({ ...device, isDead: true })),

    listPushes: async (token) => (await readDevice(token)).pushes,

    /** Resolves to the pushes that the device has not received yet. */
    async takePushes(token) {
      const { pushes, takenCount } = await readDevice(token);
      if (pushes.length > takenCount) {
        await updateDevice(token, (device) => ({ ...device, takenCount: pushes.length }));
      }
      return pushes.slice(takenCount);
    },
  };
}
