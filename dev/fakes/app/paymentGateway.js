import { createStore } from 'zustand/vanilla';

/**
 * The fake's `sheetStore` tells GatewaySheets which sheet to show.
 *
 * @returns {import('../../../src/services/providers').PaymentGateway}
 */
export function createFakePaymentGateway({ sendAction }) {
  const sheetStore = createStore(() => ({ kind: 'card', isOpen: false, resolve: null }));

  async function collectMethod(kind) {
    const details = await new Promise((resolve) => sheetStore.setState({ kind, isOpen: true, resolve }));
    sheetStore.setState({ isOpen: false });
    return details && sendAction('createMethod', details);
  }

  return {
    sheetStore,
    linkBank: () => collectMethod('bank'),
    addCard: () => collectMethod('card'),
    confirm: (intentId) => sendAction('confirmIntent', { intentId }),
    getStatus: (intentId) => sendAction('getIntentStatus', { intentId }),
  };
}
