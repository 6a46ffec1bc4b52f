import { FieldValue } from 'firebase-admin/firestore';
import { getAutopayRunAt } from './autopaySchedule.js';

// `upgradeAutopay` derives the schedule from `skippedRunDate`, so the write of a schedule removes that field.
const createSkipFields = (skippedMonth) => ({ skippedMonth, skippedRunDate: FieldValue.delete() });

export function createScheduleFields({ nextRunDate, skippedMonth }, timeZone) {
  return {
    nextRunDate,
    nextRunAt: getAutopayRunAt(nextRunDate, timeZone),
    ...createSkipFields(skippedMonth),
  };
}

/** `reason` is `tenant`, `method-removed`, `tenancy-ended` or `account-deleted`. */
export function createDisabledFields(reason) {
  return {
    enabled: false,
    disabledReason: reason,
    isPaused: false,
    methodId: null,
    nextRunDate: null,
    nextRunAt: null,
    nextNoticeAt: null,
    plan: null,
    ...createSkipFields(null),
  };
}
