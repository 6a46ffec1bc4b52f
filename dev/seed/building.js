import { addDays } from 'date-fns/addDays';
import { addCalendarDays, getNextMonthlyDate, toCalendarDate } from '../../functions/domain/calendarDate.js';
import { TEST_BANK_ACCOUNT, TEST_CARDS } from '../fakes/testCards.js';
import { seedConditionReport } from './conditionReports.js';
import { seedEstablishedTenant } from './establishedTenant.js';
import { MAIN_PROPERTY_ID, TEST_INVITES, TEST_LOGINS, TEST_PASSWORD } from './logins.js';
import { seedPolicy } from './policy.js';
import { formatRentLabel } from './rentHistory.js';
import { CLOSED_REPAIRS, seedRepair } from './repairHistory.js';

function addNextRent(manager, tenant, amountCents = 120_000) {
  const dueDate = getNextMonthlyDate(addCalendarDays(toCalendarDate(manager.getCurrentTime()), 1), 1);
  return manager.addCharge(tenant, { label: formatRentLabel(dueDate), dueDate, amountCents });
}

async function seedTenantWithoutOnlinePayments(manager) {
  const sam = await manager.createTenant({
    ...TEST_LOGINS.sam,
    property: { name: 'Juniper House', contact: null, paymentSettings: { onlineEnabled: false } },
    unit: { label: 'Garden flat', addressLine: '47 Juniper Lane' },
    terms: { rentAmountCents: 82_500 },
  });
  await addNextRent(manager, sam, 82_500);
  await seedPolicy(manager, sam, { daysLeft: -12 });
}

async function seedTenantWithTwoHomes(manager) {
  const login = { ...TEST_LOGINS.priya, propertyId: MAIN_PROPERTY_ID };
  const now = manager.getCurrentTime();
  const moveInTime = addDays(now, -365);
  const oldHome = await manager.createTenant({
    ...login,
    unit: { label: 'Apt 1A' },
    terms: { startDate: toCalendarDate(moveInTime) },
  });
  await seedConditionReport(manager, oldHome, { kind: 'move_in', createdAt: moveInTime });
  await seedConditionReport(manager, oldHome, { kind: 'move_out', createdAt: addDays(now, -1) });
  await seedRepair(manager, oldHome, CLOSED_REPAIRS[1]);
  await manager.updateRecord(`tenancies/${oldHome.tenancyId}`, { status: 'ended' });
  const priya = await manager.createTenant({
    ...login,
    user: { uid: oldHome.uid },
    unit: { label: 'Apt 5C' },
  });
  await addNextRent(manager, priya);
  await seedPolicy(manager, priya, { daysLeft: 21 });
  await manager.enableAutopay(priya, {
    methodId: await manager.addPaymentMethod(priya, TEST_BANK_ACCOUNT),
    maxAmountCents: 140_000,
  });
  await manager.enableTwoFactor(priya);
}

export async function seedBuilding(manager) {
  const propertyId = await manager.createProperty({
    propertyId: MAIN_PROPERTY_ID,
    paymentSettings: { partPaymentsEnabled: true },
  });
  const freshInvite = await manager.createInvite({
    propertyId,
    code: TEST_INVITES.fresh,
    email: 'alex@tenant.example',
    unit: { label: 'Apt 3A' },
  });
  const [maya] = await Promise.all([
    seedEstablishedTenant(manager, { ...TEST_LOGINS.maya, propertyId, code: TEST_INVITES.used }),
    manager.createTenant({
      ...TEST_LOGINS.jordan,
      propertyId,
      unit: { label: 'Apt 2C' },
      terms: { rentAmountCents: 135_000 },
    }),
    seedTenantWithoutOnlinePayments(manager),
    seedTenantWithTwoHomes(manager),
    addNextRent(manager, freshInvite),
    manager.createInvite({
      propertyId,
      code: TEST_INVITES.expired,
      unit: { label: 'Apt 1B' },
      invitedAt: addDays(manager.getCurrentTime(), -20),
    }),
  ]);
  return { maya };
}

export function describeSeed() {
  const formatRows = (rows) =>
    rows.map(([value, description]) => `  ${value.padEnd(24)}${description}`).join('\n');
  const swapPair = ([name, value]) => [value, name];
  return [
    `Test logins (password: ${TEST_PASSWORD})`,
    formatRows(Object.values(TEST_LOGINS).map(({ email, summary }) => [email, summary])),
    'Invite codes',
    formatRows(Object.entries(TEST_INVITES).map(swapPair)),
    'Test cards (any expiry and security code)',
    formatRows(Object.entries(TEST_CARDS).map(swapPair)),
  ].join('\n');
}
