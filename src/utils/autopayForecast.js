import { planAutopay } from '../../functions/domain/autopayPlan';
import { getNextUnbilledDueDate } from '../../functions/domain/balance';
import { addCalendarDays, formatMonthDay, getNextMonthlyDate } from '../../functions/domain/calendarDate';
import { formatChargeLabels } from '../../functions/domain/payments';
import { parseRecord } from '../../functions/domain/records';
import { t } from '../../functions/domain/translation';

/**
 * The plan of a run. `estimate` is the same plan with the rent that is not billed yet, or null if there is none.
 *
 * @typedef {import('../../functions/domain/autopayPlan').AutopayPlan} AutopayPlan
 * @typedef {AutopayPlan & {estimate: ?(AutopayPlan & {rentLabel: string})}} Forecast
 */

/** Returns a charge, at the tenancy's rate, for each rent that is due by `runDate` and not billed yet. */
function listUnbilledRents({ tenancy, charges, runDate, today }) {
  const rents = [];
  let dueDate = getNextUnbilledDueDate({ tenancy, charges, today });
  while (dueDate && dueDate <= runDate) {
    rents.push(
      parseRecord('charges', {
        id: `unbilled-${dueDate}`,
        tenancyId: tenancy.id,
        label: t('{{date}} rent', { date: formatMonthDay(dueDate) }),
        amountCents: tenancy.rentAmountCents,
        dueDate,
        status: 'open',
      }),
    );
    dueDate = getNextMonthlyDate(addCalendarDays(dueDate, 1), tenancy.dueDay);
  }
  return rents;
}

/** Takes the input of `planAutopay`, whose `charges` must include the latest rent. @returns {Forecast} */
export function forecastAutopay({ tenancy, today, ...input }) {
  const { autopay, charges } = input;
  const rents = listUnbilledRents({ tenancy, charges, runDate: autopay.nextRunDate, today });
  const estimate =
    rents.length > 0
      ? {
          ...planAutopay({ ...input, charges: [...charges, ...rents] }),
          rentLabel: formatChargeLabels(rents),
        }
      : null;
  return { ...planAutopay(input), estimate };
}
