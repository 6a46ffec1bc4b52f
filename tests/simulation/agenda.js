import { getZonedInstant } from '../../functions/services/timeZone.js';
import * as infrastructureActions from './actions/infrastructure.js';
import * as managerActions from './actions/manager.js';
import * as tenantActions from './actions/tenant.js';
import { addDays, getMonth } from './model.js';

export const ACTIONS = { ...managerActions, ...tenantActions, ...infrastructureActions };

const ACTION_WEIGHTS = {
  billFee: 8,
  addCredit: 3,
  editAmount: 5,
  editDueDate: 3,
  deleteCharge: 2,
  recordCheck: 4,
  changeTimeZone: 3,
  changeDueDay: 2,
  changeSurcharge: 3,
  disableOnlinePayments: 1,
  changeLimit: 4,
  changeRunDay: 4,
  changeMethod: 4,
  disableAutopay: 1,
  skipRun: 3,
  undoSkip: 4,
  excludeCharge: 4,
  includeCharge: 3,
  payInFull: 4,
  payInPart: 3,
  abandonCheckout: 2,
  returnPayment: 3,
  injectProviderFault: 6,
  stopScheduler: 2,
};

/** The daily probability of each action that ends a temporary state. */
const RECOVERY_PROBABILITIES = {
  finishBankPayment: 0.5,
  enableOnlinePayments: 0.2,
  enableAutopay: 0.3,
  resetAutopay: 0.03,
};

// The minutes around the 06:00 run and the 09:00 reminders, and the ends of the day.
const MINUTES_OF_DAY = [10, 350, 359, 361, 370, 535, 541, 720, 1020, 1430];

/** 0 bills on the due day itself, and a negative number after it. */
const BILLING_LEAD_DAYS = [20, 14, 14, 9, 9, 5, 5, 2, 1, 0, 0, -2];

/** Returns `planDay(date)`, which lists the day's `{ time, actionName, argument }` in order. */
export function createAgenda(simulation) {
  const { random, model } = simulation;
  let billingMonth = getMonth(addDays(simulation.startDate, 31));
  let leadDays = random.drawItem(BILLING_LEAD_DAYS);

  function planBilling(date) {
    const dueDate = `${billingMonth}-${String(model.dueDay).padStart(2, '0')}`;
    if (date < addDays(dueDate, -leadDays)) return [];
    billingMonth = getMonth(addDays(`${billingMonth}-01`, 31));
    leadDays = random.drawItem(BILLING_LEAD_DAYS);
    return [{ actionName: 'billRent', argument: dueDate }];
  }

  /** Most actions fall in the days around a run, or while a payment is unconfirmed. */
  function drawActionCount(date) {
    const { autopay, payments } = simulation.state;
    const isNearRun = autopay?.nextRunDate >= date && autopay.nextRunDate <= addDays(date, 3);
    const isCritical = isNearRun || payments.some(({ status }) => status === 'pending');
    return isCritical ? random.drawItem([0, 0, 1, 1, 2]) : Number(random.drawBoolean(0.08));
  }

  return function planDay(date) {
    const actionNames = [
      ...Object.keys(RECOVERY_PROBABILITIES).filter((name) =>
        random.drawBoolean(RECOVERY_PROBABILITIES[name]),
      ),
      ...Array.from({ length: drawActionCount(date) }, () => random.drawWeightedKey(ACTION_WEIGHTS)),
    ];
    const steps = [...planBilling(date), ...actionNames.map((actionName) => ({ actionName }))];
    const midnight = getZonedInstant(date, 0, model.timeZone).getTime();
    return steps
      .map((step) => ({ ...step, time: midnight + random.drawItem(MINUTES_OF_DAY) * 60_000 }))
      .sort((left, right) => left.time - right.time);
  };
}
