import { screen } from '@testing-library/react-native';
import {
  expectNoText,
  expectText,
  fillFields,
  findControl,
  pressControl,
  queryControl,
} from '../support/app/controls';
import { openThread } from '../support/app/flows';
import { manager, waitForRecords } from '../support/app/manager';
import { phone, setConnected } from '../support/app/phone';

const VISIT_TIME = Date.UTC(2031, 0, 28, 16);
const LATER_VISIT_TIME = Date.UTC(2031, 1, 4, 16);
const CONNECTION_ERROR = /^We couldn’t reach Porchlight/;

const waitForTenantMessages = (requestId, count) =>
  waitForRecords(`maintenanceRequests/${requestId}/messages`, { senderRole: 'tenant' }, count);

async function fillDeclineForm() {
  const { requestId } = await openThread();
  await manager.advanceRequest(requestId, 'scheduled', VISIT_TIME);
  await pressControl('Can’t make it');
  await fillFields({ 'Times that suit you': 'Friday morning' });
  return requestId;
}

test('an edit shows on the card, and keeps a field that another phone changed meanwhile', async () => {
  const { requestId } = await openThread();
  await pressControl('Edit request');
  await fillFields({ 'Preferred time (optional)': 'After 3' });
  await manager.firestore.doc(`maintenanceRequests/${requestId}`).update({ entryAllowed: false });
  await pressControl('Save changes');
  await expectText('Only when I’m home · After 3', 'My preferred time is now: After 3');
});

test('an edit whose response is lost ends as saved, with one entry', async () => {
  const { requestId } = await openThread();
  phone.lostResponses = /changeRequest/;
  await pressControl('Edit request');
  await pressControl('Urgent');
  await pressControl('Save changes');
  await expectText('Changes sent to your manager');
  expect(await waitForTenantMessages(requestId, 1)).toMatchObject([{ body: 'This is now urgent.' }]);
});

test('an edit made offline keeps its text, and can be saved after reconnection', async () => {
  await openThread();
  await pressControl('Edit request');
  await fillFields({ 'Preferred time (optional)': 'After 3' });
  setConnected(false);
  await expectText('You’re offline. Connect to send this to your manager.');
  setConnected(true);
  await pressControl('Save changes');
  await expectText('OK to enter · After 3');
});

test('a declined visit shows on the card until the manager reschedules', async () => {
  const requestId = await fillDeclineForm();
  await pressControl('Send to manager');
  await expectText('Times that suit you: Friday morning');
  await manager.advanceRequest(requestId, 'scheduled', LATER_VISIT_TIME);
  await expectNoText('Times that suit you: Friday morning');
  expect(await findControl('Can’t make it')).toBeOnTheScreen();
});

test('declining a visit that has moved is refused, and the text can be sent for the new visit', async () => {
  const requestId = await fillDeclineForm();
  await manager.advanceRequest(requestId, 'scheduled', LATER_VISIT_TIME);
  await pressControl('Send to manager');
  await expectText(/^Your manager has just changed this visit/);
  await pressControl(/I can’t make that either$/);
  await pressControl('Send to manager');
  await expectText(/^I can’t make the visit on Tue, Feb 4.*Friday morning$/s);
});

test('only the stages that the manager skipped are shown as skipped', async () => {
  const { requestId } = await openThread();
  await manager.advanceRequest(requestId, 'acknowledged');
  await manager.advanceRequest(requestId, 'resolved');
  await findControl('Resolved, current stage');
  await findControl('Received, done');
  expect(queryControl('Scheduled, skipped')).not.toBeNull();
  expect(screen.getAllByText('Skipped')).toHaveLength(2);
});

test('the timeline gives no date to a stage, so the card’s only date is the visit’s', async () => {
  const { requestId } = await openThread();
  await manager.advanceRequest(requestId, 'scheduled', VISIT_TIME);
  await expectText(/^Visit Tue, Jan 28/, /Scheduled for/);
  expect(await findControl('Scheduled, current stage')).not.toHaveTextContent(/Today/);
});

test('a cancellation whose response is lost ends as cancelled, with no error', async () => {
  await openThread();
  phone.lostResponses = /updateRequestStatus/;
  await pressControl('Cancel request');
  await pressControl('Yes, cancel it');
  await expectText('Request cancelled', 'This request was cancelled, so no one will visit.');
  expect(screen.queryByText(CONNECTION_ERROR)).toBeNull();
});
