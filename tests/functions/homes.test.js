import { createBackend, getRefusalCode } from '../support/backend';

let backend;
let tenant;

beforeEach(async () => {
  backend = createBackend();
  tenant = await backend.createPayer();
  await backend.deliverTriggers();
});

async function readAccess({ uid } = tenant) {
  await backend.deliverTriggers();
  const { unitIds, propertyIds } = await backend.readRecord(`accounts/${uid}`);
  return { unitIds: new Set(unitIds), propertyIds: new Set(propertyIds) };
}

const createAccess = (...homes) => ({
  unitIds: new Set(homes.map((home) => home.unitId)),
  propertyIds: new Set(homes.map((home) => home.propertyId)),
});

const moveTenancy = ({ tenancyId }, { unitId }) => backend.updateRecord(`tenancies/${tenancyId}`, { unitId });
const addSecondHome = (options) =>
  backend.createTenant({ user: { uid: tenant.uid, email: tenant.email }, ...options });

describe('access', () => {
  test('it follows a tenancy to a new unit', async () => {
    const newHome = await backend.createInvite();
    await moveTenancy(tenant, newHome);
    expect(await readAccess()).toEqual(createAccess(newHome));
  });

  test('it follows a unit to a new property', async () => {
    const propertyId = await backend.createProperty();
    await backend.updateRecord(`units/${tenant.unitId}`, { propertyId });
    expect(await readAccess()).toEqual(createAccess({ ...tenant, propertyId }));
  });

  test('it keeps a property that another tenancy uses', async () => {
    const secondHome = await addSecondHome({ propertyId: tenant.propertyId });
    const newHome = await backend.createInvite();
    await moveTenancy(tenant, newHome);
    expect(await readAccess()).toEqual(createAccess(secondHome, newHome));
  });

  test('it ends when the tenancy is deleted', async () => {
    await backend.firestore.doc(`tenancies/${tenant.tenancyId}`).delete();
    expect(await readAccess()).toEqual(createAccess());
  });

  test('a late event for an earlier move changes nothing', async () => {
    const [firstHome, lastHome] = [await backend.createInvite(), await backend.createInvite()];
    await moveTenancy(tenant, firstHome);
    const lateEvents = await backend.collectEvents();
    await moveTenancy(tenant, lastHome);
    await backend.deliverTriggers();
    await backend.deliverEvents(lateEvents);
    expect(await readAccess()).toEqual(createAccess(lastHome));
  });

  test('redemption grants the tenancy’s unit, not the one that the invite names', async () => {
    const [invite, newHome] = [await backend.createInvite(), await backend.createInvite()];
    await moveTenancy(invite, newHome);
    const user = await backend.createUser();
    await backend.callFunction(user, 'redeemInvite', { code: invite.code, fullName: 'Sam Lee' });
    expect(await backend.readRecord(`accounts/${user.uid}`)).toMatchObject({
      unitIds: [newHome.unitId],
      propertyIds: [newHome.propertyId],
    });
  });
});

test('autopay follows a tenancy to the new property and its time zone', async () => {
  await backend.enableAutopay(tenant, { methodId: tenant.methodId });
  const newHome = await backend.createInvite({ property: { timeZone: 'America/Los_Angeles' } });
  await moveTenancy(tenant, newHome);
  await backend.deliverTriggers();
  const { propertyId, nextRunAt } = await backend.readRecord(`autopays/${tenant.tenancyId}`);
  expect([propertyId, nextRunAt.toDate()]).toEqual([newHome.propertyId, new Date('2027-03-01T14:00Z')]);
});

describe('the notification of a new charge', () => {
  const BODY = '$48.50 is due Mon, Mar 1.';
  let token;

  beforeEach(async () => {
    token = await backend.registerDevice(tenant);
  });

  async function addElectricityCharge(home) {
    await backend.addCharge(home, { label: 'Electricity', amountCents: 4850, dueDate: '2027-03-01' });
    await backend.deliverTriggers();
  }

  test('names no home in the push to a tenant who has one', async () => {
    await addElectricityCharge(tenant);
    expect(await backend.pushService.listPushes(token)).toMatchObject([{ body: BODY }]);
  });

  test('names its home in the push to a tenant who has two', async () => {
    await addElectricityCharge(
      await addSecondHome({ unit: { label: 'Unit 2', addressLine: '9 Birch Road' } }),
    );
    expect(await backend.pushService.listPushes(token)).toMatchObject([
      { body: `Unit 2, 9 Birch Road · ${BODY}` },
    ]);
  });

  test('names no home in the inbox row', async () => {
    await addElectricityCharge(await addSecondHome());
    expect(await backend.readInbox(tenant, /Electricity/)).toMatchObject([{ body: BODY }]);
  });
});

describe('getUtcOffsets', () => {
  const getPeriods = async (timeZone) =>
    (await backend.callFunction(tenant, 'getUtcOffsets', { timeZone })).periods;

  test('the first period starts at 0, and each later one at a transition', async () => {
    expect((await getPeriods('America/New_York')).slice(0, 2)).toEqual([
      { startsAt: 0, offsetMinutes: -300, name: 'EST' },
      { startsAt: Date.parse('2010-03-14T07:00Z'), offsetMinutes: -240, name: 'EDT' },
    ]);
  });

  test('the periods reach 10 years ahead', async () => {
    expect((await getPeriods('America/New_York')).at(-1).startsAt).toBe(Date.parse('2036-11-02T06:00Z'));
  });

  test('a transition between UTC hours is exact', async () => {
    expect((await getPeriods('Australia/Adelaide'))[1].startsAt).toBe(Date.parse('2010-04-03T16:30Z'));
  });

  test('an unknown zone is refused', async () => {
    expect(await getRefusalCode(getPeriods('America/Gotham'))).toBe('invalid-input');
  });
});
