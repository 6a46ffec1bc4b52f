import { onSchedule } from 'firebase-functions/scheduler';
import { finishAccountDeletions } from '../services/accounts/accountDeletion.js';
import { migrateAutopays, sendAutopayNotices } from '../services/autopay/autopayReconciliation.js';
import { runAutopay } from '../services/autopay/autopayRuns.js';
import { migrateCharges } from '../services/charges/chargeMigration.js';
import { sendRentReminders } from '../services/charges/chargeReminders.js';
import { retryFileRemovals } from '../services/documents/fileRemovals.js';
import { sendInsuranceReminders } from '../services/documents/insuranceReminders.js';
import { migrateLeaseReminders, sendLeaseReminders } from '../services/homes/leaseReminders.js';
import { migrateTenancyOwners } from '../services/homes/tenancyOwners.js';
import { retryMethodDetachments } from '../services/payments/methodDetachments.js';
import { reconcilePayments } from '../services/payments/paymentSettlement.js';
import { sendVisitReminders } from '../services/requests/visitReminders.js';
import { SCHEDULE_OPTIONS } from './options.js';

// Every UTC offset is a multiple of 15 minutes, so this schedule meets 06:00 in every time zone.
const EVERY_QUARTER_HOUR = '*/15 * * * *';

export const JOBS = {
  runAutopay,
  reconcilePayments,
  sendAutopayNotices,
  sendRentReminders,
  sendInsuranceReminders,
  sendLeaseReminders,
  sendVisitReminders,
  finishAccountDeletions,
  retryMethodDetachments,
  retryFileRemovals,
  migrateCharges,
  migrateAutopays,
  migrateTenancyOwners,
  migrateLeaseReminders,
};

function createSchedule(context, runJob) {
  return onSchedule({ ...SCHEDULE_OPTIONS, schedule: EVERY_QUARTER_HOUR }, ({ scheduleTime }) =>
    runJob({ ...context, getCurrentTime: () => new Date(scheduleTime) }),
  );
}

export function createSchedules(context) {
  return Object.fromEntries(
    Object.entries(JOBS).map(([name, runJob]) => [name, createSchedule(context, runJob)]),
  );
}
