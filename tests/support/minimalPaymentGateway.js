/**
 * An adapter with none of the contract's optional parts: no client token, card expiry, refusal, verification or
 * dispute. `confirm` resolves to nothing, and a decline is final, so `cancel` leaves it `failed`.
 */
export function createMinimalPaymentGateway(fakeGateway) {
  return {
    async attachMethod(input) {
      const method = await fakeGateway.attachMethod(input);
      return (
        method && { kind: method.kind, brand: method.brand, last4: method.last4, funding: method.funding }
      );
    },
    detachMethod: fakeGateway.detachMethod,
    createIntent: async (input) => ({ intentId: (await fakeGateway.createIntent(input)).intentId }),
    async confirm(intentId) {
      await fakeGateway.confirm(intentId);
    },
    async cancel(intentId) {
      const { status } = await fakeGateway.getStatus(intentId);
      if (status === 'requires-confirmation') await fakeGateway.cancel(intentId);
    },
    getStatus: fakeGateway.getStatus,
    async parseEvent(request) {
      const event = await fakeGateway.parseEvent(request);
      return event && { idempotencyKey: event.idempotencyKey };
    },
  };
}
