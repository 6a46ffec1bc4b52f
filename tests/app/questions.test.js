import { waitFor } from '@testing-library/react-native';
import { TEST_BANK_ACCOUNT } from '../../dev/fakes/testCards';
import { expectText, fillFields, findControl, pressControl, queryControl } from '../support/app/controls';
import { fillRequest, openHome, sendMessage } from '../support/app/flows';
import { restartApp, waitForSync } from '../support/app/lifecycle';
import { manager, waitForRecords } from '../support/app/manager';
import { createPickerResult, phone, setConnected } from '../support/app/phone';

const SUBJECT = 'Can I get a cat?';
const MESSAGE = 'I would like to know more about this.';
const FEE = { kind: 'fee', label: 'Late fee', amountCents: 7500, dueDate: '2026-12-03' };
const FEE_SUBJECT = 'Question about Late fee (due Dec 3)';
const QUESTION = { isQuestion: true, category: 'other', entryAllowed: false, title: SUBJECT };

const waitForQuestions = ({ tenancyId }) => waitForRecords('maintenanceRequests', { tenancyId });
const endTenancy = ({ tenancyId }) => manager.updateRecord(`tenancies/${tenancyId}`, { status: 'ended' });

async function fillQuestion() {
  await pressControl('Ask a question');
  await fillFields({ Subject: SUBJECT, Message: MESSAGE });
}

async function submitQuestion() {
  await pressControl('Send question');
  await findControl('Message your manager');
}

async function openQuestion(fields) {
  const tenant = await manager.createTenant();
  const requestId = await manager.addRequest(tenant, { ...QUESTION, ...fields });
  await openHome(tenant);
  phone.emit('url', { url: `porchlight://requests/${requestId}` });
  await findControl('Message your manager');
  return { ...tenant, requestId };
}

describe('a question', () => {
  test('is stored with its photo as a request in category other', async () => {
    const tenant = await openHome();
    await fillQuestion();
    phone.pickerResult = createPickerResult(1);
    await pressControl('Add photos');
    await pressControl('Choose from library');
    await expectText('Photos · 1 of 6');
    await submitQuestion();
    expect(await waitForQuestions(tenant)).toMatchObject([
      { ...QUESTION, description: MESSAGE, status: 'reported', photos: [{ height: 2048 }] },
    ]);
  });

  test('names each empty field', async () => {
    await openHome();
    await pressControl('Requests');
    await pressControl('Ask a question');
    await pressControl('Send question');
    await expectText(
      'Give it a subject of at least 3 characters.',
      'Write a message of at least 10 characters.',
    );
  });

  test('queued offline is sent after a restart', async () => {
    const tenant = await openHome();
    setConnected(false);
    await fillQuestion();
    await submitQuestion();
    await expectText('Not sent yet');
    setConnected(true);
    await restartApp();
    expect(await waitForQuestions(tenant)).toMatchObject([QUESTION]);
  });

  test('is listed as a question', async () => {
    await openQuestion();
    await pressControl('Back');
    expect(await findControl(/^Can I get a cat\?, Question · Updated .*, Asked$/)).toBeOnTheScreen();
  });

  test('can be withdrawn while it is reported', async () => {
    const tenant = await openQuestion();
    await pressControl('Withdraw question');
    await pressControl('Yes, withdraw it');
    await expectText('This question was withdrawn. You can still reply.');
    expect(await waitForQuestions(tenant)).toMatchObject([{ status: 'cancelled' }]);
  });

  test('accepts a reply after it is closed', async () => {
    await openQuestion({ status: 'resolved' });
    await sendMessage('One more thing');
    await expectText(/· Sent$/);
    expect(queryControl('Still not fixed')).toBeNull();
  });
});

describe('a question about a charge', () => {
  async function openCharge({ charge = FEE, hasAutopay = false } = {}) {
    const tenant = await manager.createTenant();
    const chargeId = await manager.addCharge(tenant, charge);
    if (hasAutopay) {
      const methodId = await manager.addPaymentMethod(tenant, TEST_BANK_ACCOUNT);
      await manager.enableAutopay(tenant, { methodId });
    }
    await openHome(tenant);
    phone.emit('url', { url: `porchlight://charges/${chargeId}` });
    await expectText('Charged');
    await waitForSync();
    return { ...tenant, chargeId };
  }

  async function fillChargeQuestion() {
    await pressControl('Ask about this charge');
    await fillFields({ Message: MESSAGE });
  }

  test('names the charge in its stored subject', async () => {
    const tenant = await openCharge();
    await fillChargeQuestion();
    await submitQuestion();
    expect(await waitForQuestions(tenant)).toMatchObject([{ title: FEE_SUBJECT, chargeId: tenant.chargeId }]);
  });

  test('truncates a long label to fit the subject', async () => {
    const tenant = await openCharge({ charge: { ...FEE, label: '💧'.repeat(90), dueDate: '2026-12-13' } });
    await fillChargeQuestion();
    await submitQuestion();
    const [{ title }] = await waitForQuestions(tenant);
    expect(title).toMatch(/^Question about 💧.* \(due Dec 13\)$/u);
  });

  test('links to the charge, which reopens it instead of a new form', async () => {
    await openCharge();
    setConnected(false);
    await fillChargeQuestion();
    await submitQuestion();
    await pressControl('See the charge');
    await pressControl(/^Ask about this charge, Continue your open question/);
    expect(await findControl('Message your manager')).toBeOnTheScreen();
  });

  test('stays linked from the charge after it is closed', async () => {
    const tenant = await openCharge();
    await manager.addRequest(tenant, { ...QUESTION, chargeId: tenant.chargeId, status: 'resolved' });
    await pressControl(/^Your earlier question, .*Closed$/);
    await expectText('Your manager closed this. You can still reply.');
  });

  test('is delivered without a link if the charge is deleted while it is queued', async () => {
    const tenant = await openCharge();
    setConnected(false);
    await fillChargeQuestion();
    await submitQuestion();
    await manager.firestore.doc(`charges/${tenant.chargeId}`).delete();
    setConnected(true);
    expect(await waitForQuestions(tenant)).toMatchObject([{ title: FEE_SUBJECT }]);
    await expectText('Your landlord has removed this charge.');
    expect(queryControl('See the charge')).toBeNull();
  });

  test('has a draft apart from a general question', async () => {
    await openCharge();
    await fillChargeQuestion();
    await restartApp();
    await pressControl('Ask a question');
    expect(await findControl('Message')).toHaveDisplayValue('');
  });

  test('reopens with its photo after the app is killed behind the camera', async () => {
    await openCharge();
    await fillChargeQuestion();
    let isCameraOpen = false;
    phone.pickerResult = { then: () => (isCameraOpen = true) };
    await pressControl('Add photos');
    await pressControl('Take a photo');
    await waitFor(() => expect(isCameraOpen).toBe(true));
    phone.pendingPickerResult = createPickerResult(1);
    await restartApp();
    await expectText('Photos · 1 of 6', FEE_SUBJECT);
    expect(await findControl('Message')).toHaveDisplayValue(MESSAGE);
  });

  test('offers to leave the charge out of autopay', async () => {
    const { tenancyId, chargeId } = await openCharge({ hasAutopay: true });
    await fillChargeQuestion();
    await pressControl('Leave out of autopay');
    await expectText(/^Autopay has nothing to take/);
    expect(await manager.listRecords('autopays', { tenancyId })).toMatchObject([
      { excludedChargeIds: [chargeId] },
    ]);
  });

  test('says offline that autopay still includes the charge', async () => {
    await openCharge({ hasAutopay: true });
    await fillChargeQuestion();
    setConnected(false);
    await expectText('You need a connection to change this', /including this charge\./);
  });
});

describe('after the tenancy has ended', () => {
  test('a reply to the manager is delivered', async () => {
    const tenant = await openHome();
    const requestId = await manager.addRequest(tenant);
    await endTenancy(tenant);
    await manager.sendMessage(requestId, 'Reply within 7 days');
    await expectText('This tenancy has ended');
    await pressControl(/^Kitchen sink is leaking,/);
    await sendMessage('Here is my new address');
    expect(
      await waitForRecords(`maintenanceRequests/${requestId}/messages`, { senderRole: 'tenant' }),
    ).toMatchObject([{ body: 'Here is my new address' }]);
  });

  test('Requests offers a question and no repair', async () => {
    const tenant = await openHome();
    await endTenancy(tenant);
    await pressControl('Requests');
    await expectText(/You can still reply and ask questions/);
    expect(queryControl('New request')).toBeNull();
    await fillQuestion();
    await submitQuestion();
    expect(await waitForQuestions(tenant)).toMatchObject([QUESTION]);
  });

  test('an open repair form cannot be sent', async () => {
    const tenant = await openHome();
    await fillRequest();
    await endTenancy(tenant);
    await expectText('This tenancy has ended, so you can’t report repairs.');
    expect(queryControl('Send request')).toBeDisabled();
  });
});
