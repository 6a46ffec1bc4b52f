import { getNetCents } from '../../../functions/domain/charges.js';
import { formatMoney } from '../../../functions/domain/money.js';
import { parseRecord } from '../../../functions/domain/records.js';
import { omitUndefined, parseDate, parseSignedAmount } from '../arguments.js';
import { findId, findTenant } from '../lookups.js';

export function addChargeCommands({ manager, addCommand }) {
  const findChargeId = (idPrefix) => findId(manager, 'charges', idPrefix);

  addCommand('charges <tenant>', 'list charges').action(async (tenantName) => {
    const { tenancyId } = await findTenant(manager, tenantName);
    const { currency } = parseRecord('tenancies', await manager.readRecord(`tenancies/${tenancyId}`));
    const rows = (await manager.listRecords('charges', { tenancyId }))
      .map((data) => parseRecord('charges', data))
      .map((charge) => ({
        id: charge.id,
        label: charge.label,
        due: charge.dueDate ?? '',
        amount: formatMoney(charge.amountCents, currency),
        left: formatMoney(getNetCents(charge), currency),
        status:
          charge.invalidFields.length > 0 ? `invalid ${charge.invalidFields.join(', ')}` : charge.status,
      }));
    console.table(rows.toSorted((left, right) => left.due.localeCompare(right.due)));
  });

  addCommand('charge <tenant> <label>', 'add a charge, or a credit')
    .argument('<amount>', 'amount, negative for a credit', parseSignedAmount)
    .option('--due <date>', 'due date (default: today)', parseDate)
    .option('--rent', 'the charge is monthly rent')
    .action(async (tenantName, label, amountCents, { due, rent }) => {
      const fields = { label, amountCents, dueDate: due, kind: rent ? 'rent' : 'other' };
      console.log(await manager.addCharge(await findTenant(manager, tenantName), omitUndefined(fields)));
    });

  addCommand('edit-charge <id>', 'edit a charge')
    .option('--amount <amount>', 'amount, negative for a credit', parseSignedAmount)
    .option('--due <date>', 'due date', parseDate)
    .option('--label <label>', 'label')
    .action(async (idPrefix, { amount, due, label }) => {
      const fields = omitUndefined({ amountCents: amount, dueDate: due, label });
      await manager.updateRecord(`charges/${await findChargeId(idPrefix)}`, fields);
    });

  addCommand('delete-charge <id>', 'delete a charge').action(async (idPrefix) => {
    await manager.deleteRecord(`charges/${await findChargeId(idPrefix)}`);
  });

  addCommand('record-payment <id>', 'record a payment made elsewhere toward a charge')
    .argument('[amount]', 'amount, negative to reverse one (default: all that is left)', parseSignedAmount)
    .option('--date <date>', 'day that the tenant paid', parseDate)
    .option('--method <text>', 'how the tenant paid, such as Check')
    .action(async (idPrefix, amountCents, { date, method }) => {
      await manager.recordPayment(await findChargeId(idPrefix), {
        amountCents,
        paidDate: date,
        paidMethod: method,
      });
    });
}
