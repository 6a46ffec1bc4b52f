import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import {
  addCalendarDays,
  formatWeekdayDate,
  getNextMonthlyDate,
  toCalendarDate,
} from '../../functions/domain/calendarDate.js';
import { notifyTenant } from '../../functions/services/notifications/notifications.js';
import { TEST_BANK_ACCOUNT, TEST_CREDIT_CARD } from '../fakes/testCards.js';
import { seedConditionReport } from './conditionReports.js';
import { createLeasePdf, createNoticePdf } from './pdfs.js';
import { seedPolicy } from './policy.js';
import { formatRentLabel, seedPayment, seedRentHistory } from './rentHistory.js';
import {
  CLOSED_REPAIRS,
  createChargeQuestion,
  OPEN_REPAIRS,
  PET_QUESTION,
  seedRepair,
} from './repairHistory.js';

async function seedPartPaymentAndCredit(manager, tenant, cardId) {
  const now = manager.getCurrentTime();
  const addCharge = (label, amountCents, createdAt) =>
    manager.addCharge(tenant, {
      kind: 'other',
      label,
      amountCents,
      dueDate: toCalendarDate(createdAt),
      createdAt,
    });
  const paidAt = addDays(now, -12);
  const label = 'Lock replacement';
  const chargeId = await addCharge(label, 18_000, paidAt);
  await seedRepair(
    manager,
    tenant,
    createChargeQuestion({ id: chargeId, label, dueDate: toCalendarDate(paidAt) }),
  );
  await seedPayment(manager, tenant, { chargeId, methodId: cardId, paidAt, partCents: 6000 });
  await addCharge('Repair credit', -10_000, addDays(now, -4));
}

async function seedCharges(manager, tenant, { monthCount, nextDueDate }) {
  const now = manager.getCurrentTime();
  const today = toCalendarDate(now);
  const cardId = await manager.addPaymentMethod(tenant, TEST_CREDIT_CARD);
  const bankId = await manager.addPaymentMethod(tenant, TEST_BANK_ACCOUNT);
  await seedRentHistory(manager, tenant, { monthCount, nextDueDate, bankId, cardId });
  await manager.addCharge(tenant, {
    label: formatRentLabel(nextDueDate),
    dueDate: nextDueDate,
    nextReminderAt: addDays(parseISO(nextDueDate), -3),
  });
  await manager.addCharge(tenant, {
    kind: 'other',
    label: 'Water',
    amountCents: 4850,
    dueDate: addCalendarDays(today, -2),
  });
  const chargeId = await manager.addCharge(tenant, {
    kind: 'other',
    label: 'Parking',
    amountCents: 7500,
    dueDate: addCalendarDays(today, -1),
  });
  await seedPayment(manager, tenant, { chargeId, methodId: bankId, paidAt: addDays(now, -1) });
  await seedPartPaymentAndCredit(manager, tenant, cardId);
  return { cardId, bankId };
}

async function seedInbox(manager, tenant, { sinkId, noticeId, nextDueDate }) {
  const rows = [
    {
      daysAgo: 1,
      kind: 'messages',
      title: 'Kitchen sink is leaking',
      body: 'Manager: The plumber will call first.',
      path: `requests/${sinkId}`,
    },
    {
      daysAgo: 1,
      kind: 'documents',
      title: 'Your landlord shared a document',
      body: 'Boiler inspection notice',
      path: `documents/${noticeId}`,
    },
    {
      daysAgo: 2,
      kind: 'repairs',
      title: 'Kitchen sink is leaking',
      body: 'Your manager has received your request.',
      path: `requests/${sinkId}`,
      isRead: true,
    },
    {
      daysAgo: 5,
      kind: 'payments',
      title: `New charge: ${formatRentLabel(nextDueDate)}`,
      body: `$1,200.00 is due ${formatWeekdayDate(nextDueDate)}.`,
      path: 'pay',
      isRead: true,
    },
  ];
  for (const { daysAgo, isRead, title, body, ...row } of rows) {
    const id = randomUUID();
    const createdAt = addDays(manager.getCurrentTime(), -daysAgo);
    await notifyTenant(manager, {
      id,
      tenantId: tenant.uid,
      tenancyId: tenant.tenancyId,
      createdAt,
      createText: () => ({ title, body }),
      ...row,
    });
    if (isRead) await manager.updateRecord(`notifications/${id}`, { readAt: createdAt });
  }
}

/** Creates a tenant with `yearCount` years of rent and repairs, and a rent that is due in about five days. */
export async function seedEstablishedTenant(
  manager,
  { yearCount = 1, requestIdPrefix = '', ...options } = {},
) {
  const now = manager.getCurrentTime();
  const dueDay = Math.min(addDays(now, 5).getDate(), 28);
  const nextDueDate = getNextMonthlyDate(toCalendarDate(now), dueDay);
  const monthCount = yearCount * 12;
  const startTime = subMonths(parseISO(nextDueDate), monthCount);
  const tenant = await manager.createTenant({
    ...options,
    terms: { dueDay, startDate: toCalendarDate(startTime) },
  });

  const openRepairs = OPEN_REPAIRS.map((repair) => ({ ...repair, id: requestIdPrefix + repair.id }));
  const closedRepairs = Array.from({ length: yearCount }, (value, year) =>
    CLOSED_REPAIRS.map((repair) => ({ ...repair, daysAgo: repair.daysAgo + year * 365 })),
  ).flat();
  const [methodIds, [sinkId], noticeId, leaseDocumentId] = await Promise.all([
    seedCharges(manager, tenant, { monthCount, nextDueDate }),
    Promise.all(
      [...openRepairs, ...closedRepairs, PET_QUESTION].map((repair) => seedRepair(manager, tenant, repair)),
    ),
    manager.shareDocument(tenant, {
      title: 'Boiler inspection notice',
      bytes: await createNoticePdf(),
      createdAt: addDays(now, -1),
    }),
    manager.shareDocument(tenant, {
      title: 'Lease agreement',
      bytes: await createLeasePdf(),
      createdAt: startTime,
      openedAt: startTime,
    }),
    seedPolicy(manager, tenant, { daysLeft: 263 }),
    seedConditionReport(manager, tenant, { kind: 'move_in', createdAt: addHours(startTime, 15) }),
  ]);
  await manager.updateRecord(`tenancies/${tenant.tenancyId}`, {
    endDate: addCalendarDays(toCalendarDate(addMonths(parseISO(nextDueDate), 6)), -1),
    depositCents: 120_000,
    noticeDays: 60,
    joinedAt: startTime,
    leaseDocumentId,
  });
  await seedInbox(manager, tenant, { sinkId, noticeId, nextDueDate });
  return { ...tenant, ...methodIds, sinkId };
}
