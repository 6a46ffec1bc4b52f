import { createStore } from 'zustand/vanilla';

/**
 * The fake's `sheetStore` tells GatewaySheets which sheet to show.
 *
 * @returns {import('../../../src/services/providers').PaymentGateway}
 */
export function createFakePaymentGateway({ sendAction }) {
  const sheetStore = createStore(() => ({ kind: 'card', isOpen: false, resolve: null }));

  /** Resolves to the sheet's result, or to null if it is dismissed. */
  async function showSheet(kind) {
    const result = await new Promise((resolve) => sheetStore.setState({ kind, isOpen: true, resolve }));
    sheetStore.setState({ isOpen: false });
    return result;
  }

  async function collectMethod(kind) {
    const details = await showSheet(kind);
    return details && sendAction('createMethod', details);
  }

  async function confirmIntent(intentId, clientToken) {
    const { status } = await sendAction('confirmIntent', { intentId, clientToken });
    if (status === 'requires-verification' && (await showSheet('verification'))) {
      await sendAction('completeVerification', { intentId });
    }
  }

  return {
    sheetStore,
    linkBank: () => collectMethod('bank'),
    addCard: () => collectMethod('card'),
    confirm: confirmIntent,
    getStatus: (intentId) => sendAction('getIntentStatus', { intentId }),
  };
}
