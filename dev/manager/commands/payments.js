import { Option } from 'commander';
import { formatMoney } from '../../../functions/domain/money.js';
import { formatChargeLabels } from '../../../functions/domain/payments.js';
import { PROVIDER_OUTCOMES } from '../../fakes/server/paymentGateway.js';
import { parseAmount, parseDate, parsePercent } from '../arguments.js';
import { findId, findTenant, listTenancyRecords } from '../lookups.js';

const omitUndefined = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

export function addPaymentCommands({ manager, addCommand }) {
  addCommand('charge <tenant> <label>', 'add a charge')
    .argument('<amount>', 'amount', parseAmount)
    .option('--due <date>', 'due date (default: today)', parseDate)
    .option('--rent', 'the charge is monthly rent')
    .action(async (tenantName, label, amountCents, { due, rent }) => {
      const fields = { label, amountCents, dueDate: due, kind: rent ? 'rent' : 'other' };
      await manager.addCharge(await findTenant(manager, tenantName), omitUndefined(fields));
    });

  addCommand('settings <tenant>', 'edit the payment settings of the tenant’s property')
    .addOption(new Option('--online <state>', 'online payments').choices(['on', 'off']))
    .option('--percent <percent>', 'card surcharge percentage', parsePercent)
    .option('--fixed <amount>', 'fixed card surcharge', parseAmount)
    .action(async (tenantName, { online, percent, fixed }) => {
      const { propertyId } = await findTenant(manager, tenantName);
      const fields = {
        onlineEnabled: online && online === 'on',
        cardSurchargePercent: percent,
        cardSurchargeFixedCents: fixed,
      };
      await manager.updateRecord(`paymentSettings/${propertyId}`, omitUndefined(fields));
    });

  addCommand('payments <tenant>', 'list payments').action(async (tenantName) => {
    const payments = await listTenancyRecords(manager, 'payments', tenantName);
    console.table(
      payments.map(({ id, items, totalCents, currency, status }) => ({
        id,
        charges: formatChargeLabels(items),
        total: formatMoney(totalCents, currency),
        status,
      })),
    );
  });

  for (const [outcomeName, { fromStatus, failureReason }] of Object.entries(PROVIDER_OUTCOMES)) {
    const command = addCommand(
      `${outcomeName} <id>`,
      `as the provider, ${outcomeName} a ${fromStatus} payment`,
    );
    if (failureReason) command.option('--reason <text>', 'reason that the tenant reads', failureReason);
    command.action(async (idPrefix, { reason }) => {
      await manager.applyPaymentOutcome(await findId(manager, 'payments', idPrefix), outcomeName, reason);
    });
  }
}
