import { getZonedDate } from '../../functions/services/timeZone.js';

// What the tenant and the manager did, and the simulation's own arithmetic. It shares no money code with the product.

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export const TIME_ZONES = ['America/New_York', 'America/Chicago', 'America/Los_Angeles', 'Pacific/Honolulu'];

export const addDays = (date, dayCount) =>
  new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
export const getMonth = (date) => date.slice(0, 7);
export const getToday = ({ now, model }) => getZonedDate(now, model.timeZone);
export const sumBy = (items, getCents) => items.reduce((total, item) => total + getCents(item), 0);

export function createModel(random) {
  return {
    timeZone: random.drawItem(TIME_ZONES),
    dueDay: random.drawItem([1, 1, 5, 15, 28]),
    rentCents: 120_000,
    isOnlineEnabled: true,
    surcharge: { basisPoints: 290, fixedCents: 30 },
    methods: [],
    /** `{ method, dayOfMonth, maxAmountCents }` while autopay is on. */
    autopay: null,
    skippedMonth: null,
    excludedChargeIds: new Set(),
    checkCentsByChargeId: new Map(),
    /** Each consent and each autopay notice, oldest first. */
    announcements: [],
  };
}

/** Returns the signed amount that the charge's stored fields say was paid toward it, less the credit taken from it. */
export const getStoredAppliedCents = ({ paidCents = 0, creditUsedCents = 0 }) => paidCents - creditUsedCents;

/** Returns what no payment has paid or reserved: positive if payable, negative if usable credit. */
function getOpenCents(charge) {
  const netCents = charge.amountCents - getStoredAppliedCents(charge);
  const sign = Math.sign(netCents);
  const reservedCents = sumBy(charge.reservations ?? [], ({ amountCents }) =>
    Math.max(0, sign * amountCents),
  );
  return sign * Math.max(0, Math.abs(netCents) - reservedCents);
}

const sumCredit = (charges) => sumBy(charges, (charge) => Math.max(0, -getOpenCents(charge)));

export const listPayableCharges = (charges) =>
  charges
    .filter((charge) => getOpenCents(charge) > 0)
    .sort((left, right) => (`${left.dueDate}${left.id}` < `${right.dueDate}${right.id}` ? -1 : 1));

/** Lists the payable charges that credit, applied oldest first, does not cover. */
export function listUncoveredCharges(charges) {
  let creditCents = sumCredit(charges);
  return listPayableCharges(charges).filter((charge) => (creditCents -= getOpenCents(charge)) < 0);
}

export const getOwedCents = (selectedCharges, charges) =>
  Math.max(0, sumBy(selectedCharges, getOpenCents) - sumCredit(charges));

export function getSurchargeCents({ surcharge }, method, baseCents) {
  if (baseCents === 0 || method.funding !== 'credit') return 0;
  return Math.round((baseCents * surcharge.basisPoints) / 10_000) + surcharge.fixedCents;
}

/** Prices a run on `runDate`. `debitCents` is 0 if the run is skipped, paused or over the limit. */
export function quoteRun(model, { method, maxAmountCents }, charges, runDate) {
  const includedCharges = listPayableCharges(charges).filter(
    ({ id, dueDate }) => dueDate <= runDate && !model.excludedChargeIds.has(id),
  );
  const baseCents = getOwedCents(includedCharges, charges);
  const surchargeCents = getSurchargeCents(model, method, baseCents);
  const totalCents = baseCents + surchargeCents;
  const isBlocked =
    !model.isOnlineEnabled ||
    model.skippedMonth === getMonth(runDate) ||
    totalCents > (maxAmountCents ?? Infinity);
  return { baseCents, surchargeCents, debitCents: isBlocked ? 0 : totalCents };
}

/** `announcement` is `{ source, runDate, debitCents }`. */
export function addAnnouncement({ model, stepIndex }, announcement) {
  model.announcements.push({ ...announcement, stepIndex });
}
