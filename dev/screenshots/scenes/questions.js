import { TEST_BANK_ACCOUNT } from '../../fakes/testCards.js';

export async function captureQuestions({ app, captureState, manager }) {
  const tenant = await manager.createTenant();
  await manager.addCharge(tenant, { kind: 'fee', label: 'Late fee', amountCents: 7500 });
  const methodId = await manager.addPaymentMethod(tenant, TEST_BANK_ACCOUNT);
  await manager.enableAutopay(tenant, { methodId });
  await app.signIn(tenant);
  await app.pressControl('New request');
  await captureState('question-repair-form');
  await app.pressControl('Back');
  await app.pressControl('Ask a question');
  await captureState('question-form');
  await app.pressControl('Back');
  await app.openTab('Pay');
  await app.pressControl('Details of Late fee');
  await app.pressControl('Ask about this charge');
  await app.fillFields({ Message: 'I paid on the 1st. Why is there a late fee?' });
  await captureState('question-charge-form');
  await app.pressControl('Send question');
  await app.waitForText('Withdraw question');
  await captureState('question-detail');
  await app.pressControl('See the charge');
  await captureState('question-charge-link', { scrollToText: 'Continue your open question' });
  await app.pressControl('Back');
  await app.openTab('Requests');
  await captureState('question-list');
  await manager.updateRecord(`tenancies/${tenant.tenancyId}`, { status: 'ended' });
  await app.waitForText(/You can still reply and ask questions/);
  await captureState('question-list-ended');
  await app.openTab('Home');
  await captureState('question-home', { scrollToText: 'Anything that isn’t a repair' });
}
