import { screen } from '@testing-library/react-native';
import { TEST_BANK_ACCOUNT } from '../../dev/fakes/testCards';
import {
  expectNoText,
  expectText,
  fillFields,
  findControl,
  pressControl,
  queryControl,
} from '../support/app/controls';
import { fillRequest, openHome, submitSignIn } from '../support/app/flows';
import { restartApp, waitForSync } from '../support/app/lifecycle';
import { manager, waitForRecords } from '../support/app/manager';
import { phone, setConnected, tapNotification } from '../support/app/phone';

const ALDER_NAME = 'Apt 4B, 218 Alder Street';
const BIRCH_NAME = 'Apt 7A, 9 Birch Road';

const addHome = ({ uid, email, password }, unit) =>
  manager.createTenant({ user: { uid, email, password }, unit });

async function switchHome(label) {
  await pressControl('Switch home');
  await pressControl(label);
  await findControl(new RegExp(`^Switch home, ${label}`));
}

test('with one home, the title is not a button', async () => {
  await openHome();
  expect(queryControl('Switch home')).toBeNull();
});

test('a new unit for the tenancy appears on Home', async () => {
  const { tenancyId } = await openHome();
  const contact = { name: 'Birch Homes', phone: '(312) 555-0100' };
  const { unitId } = await manager.createInvite({ unit: { label: 'Apt 9Z' }, property: { contact } });
  await manager.updateRecord(`tenancies/${tenancyId}`, { unitId });
  await expectText('Apt 9Z', 'Birch Homes');
});

test('a home that is joined on another phone does not change the selection', async () => {
  await addHome(await openHome(), { label: 'Apt 7A' });
  await findControl('Switch home');
  await restartApp();
  expect(await findControl(`Switch home, ${ALDER_NAME}`)).toBeOnTheScreen();
});

describe('with two homes, and Alder Street joined last', () => {
  let alder;
  let birch;

  const tapBirchNotification = (path) =>
    tapNotification({ tenantId: birch.uid, tenancyId: birch.tenancyId, path });

  beforeEach(async () => {
    birch = await manager.createTenant({ unit: { label: 'Apt 7A', addressLine: '9 Birch Road' } });
    alder = await addHome(birch);
    await openHome(alder);
  });

  test('Home’s title switches between them, and says so', async () => {
    await switchHome('Apt 7A');
    await expectText(`Switched to ${BIRCH_NAME}`);
  });

  test('signing in again opens the newest active home', async () => {
    await switchHome('Apt 7A');
    await pressControl('Account');
    await pressControl('Sign out');
    await pressControl('Yes, sign out');
    await submitSignIn(alder);
    expect(await findControl(`Switch home, ${ALDER_NAME}`)).toBeOnTheScreen();
  });

  test('the selection stays when its tenancy ends', async () => {
    await manager.updateRecord(`tenancies/${alder.tenancyId}`, { status: 'ended' });
    await expectText('This tenancy has ended', 'Apt 4B');
  });

  test('the other home’s emergency line is on the phone offline', async () => {
    setConnected(false);
    await switchHome('Apt 7A');
    await pressControl(/Get help now/);
    expect(await findControl('Call (312) 555-0199')).toBeOnTheScreen();
  });

  describe('the deletion screen', () => {
    beforeEach(async () => {
      await manager.addCharge(alder, { label: 'Alder water', amountCents: 4_000 });
      await manager.addCharge(birch, { label: 'Birch water', amountCents: 7_000 });
      await pressControl('Account');
      await pressControl('Delete account');
    });

    test('names each home’s unpaid amount', async () => {
      await expectText(`You have $40.00 unpaid at ${ALDER_NAME}`, `You have $70.00 unpaid at ${BIRCH_NAME}`);
    });

    test('opens each home’s statement in turn', async () => {
      await pressControl(`Save the rent statement for ${BIRCH_NAME}`);
      await expectText('Birch water', BIRCH_NAME);
      await pressControl('Back');
      await pressControl(`Save the rent statement for ${ALDER_NAME}`);
      await expectText('Alder water', ALDER_NAME);
    });
  });

  test('a form names its home', async () => {
    await fillRequest();
    await expectText(ALDER_NAME);
  });

  test('a warning names its home', async () => {
    await fillRequest();
    await pressControl('Discard this draft');
    await expectText('Discard this draft?');
    expect(screen.getAllByText(ALDER_NAME)).toHaveLength(2);
  });

  test('an inbox row names its home', async () => {
    await manager.addCharge(birch, { label: 'Electricity' });
    await pressControl('Inbox');
    expect(await findControl(new RegExp(`^New charge: Electricity.*${BIRCH_NAME}`, 's'))).toBeOnTheScreen();
  });

  test('a notification for the other home closes this home’s form', async () => {
    await fillRequest();
    tapBirchNotification('insurance');
    await expectText('No policy on file', BIRCH_NAME);
    await pressControl('Back');
    await findControl(`Switch home, ${BIRCH_NAME}`);
    expect(queryControl('Send request')).toBeNull();
  });

  test('a draft that a switch interrupted is sent to its own home', async () => {
    await fillRequest({ title: 'Alder Street leak' });
    tapBirchNotification('home');
    await findControl(`Switch home, ${BIRCH_NAME}`);
    await switchHome('Apt 4B');
    await pressControl('New request');
    await pressControl('Send request');
    expect(await waitForRecords('maintenanceRequests', { tenancyId: alder.tenancyId })).toMatchObject([
      { title: 'Alder Street leak' },
    ]);
  });

  test('a switch closes this home’s dialog', async () => {
    await manager.enableAutopay(alder, {
      methodId: await manager.addPaymentMethod(alder, TEST_BANK_ACCOUNT),
    });
    await pressControl(/^Autopay, .*On$/);
    await pressControl('Autopay is on');
    await expectText('Turn off autopay?');
    tapBirchNotification('autopay');
    await expectText('Autopay is off');
    expect(queryControl('Turn off')).toBeNull();
  });

  test('a switch asks before it discards unsaved typing', async () => {
    await pressControl('Account');
    await pressControl('Maya Ortiz');
    await fillFields({ 'Full name': 'May' });
    tapBirchNotification('home');
    await pressControl('Keep editing');
    await expectNoText('Discard your changes?');
    expect(await findControl('Full name')).toHaveDisplayValue('May');
  });

  test('a URL for the other home’s request opens it in that home', async () => {
    const requestId = await manager.addRequest(birch);
    await waitForSync();
    phone.emit('url', { url: `porchlight://requests/${requestId}` });
    await findControl('Cancel request');
    await expectText(BIRCH_NAME);
  });
});
