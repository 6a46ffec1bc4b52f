import { Argument, Option } from 'commander';
import { formatMoney } from '../../../functions/domain/money.js';
import { formatChargeLabels } from '../../../functions/domain/payments.js';
import { unconfiguredProviders } from '../../../functions/providers.js';
import { GATEWAY_FAULTS } from '../../fakes/server/gatewayFaults.js';
import { PROVIDER_OUTCOMES } from '../../fakes/server/paymentGateway.js';
import { omitUndefined, parseAmount, parsePercent } from '../arguments.js';
import { findId, findTenant, listTenancyRecords } from '../lookups.js';

export function addPaymentCommands({ manager, addCommand }) {
  addCommand('settings <tenant>', 'edit the payment settings of the tenant’s property')
    .addOption(new Option('--online <state>', 'online payments').choices(['on', 'off']))
    .addOption(new Option('--part-payments <state>', 'part payments').choices(['on', 'off']))
    .option('--percent <percent>', 'card surcharge percentage', parsePercent)
    .option('--fixed <amount>', 'fixed card surcharge', parseAmount)
    .action(async (tenantName, { online, partPayments, percent, fixed }) => {
      const { propertyId } = await findTenant(manager, tenantName);
      const fields = {
        onlineEnabled: online && online === 'on',
        partPaymentsEnabled: partPayments && partPayments === 'on',
        cardSurchargePercent: percent,
        cardSurchargeFixedCents: fixed,
      };
      await manager.updateRecord(`paymentSettings/${propertyId}`, omitUndefined(fields));
    });

  addCommand('payments <tenant>', 'list payments').action(async (tenantName) => {
    const payments = await listTenancyRecords(manager, 'payments', tenantName);
    console.table(
      payments.map(({ id, items, totalCents, currency, source, status }) => ({
        id,
        charges: formatChargeLabels(items),
        total: formatMoney(totalCents, currency),
        source,
        status,
      })),
    );
  });

  addCommand('gateway-fault', 'make the server’s next call to the payment provider go wrong')
    .addArgument(new Argument('<method>').choices(Object.keys(unconfiguredProviders.paymentGateway)))
    .addArgument(new Argument('<fault>').choices(Object.keys(GATEWAY_FAULTS)))
    .action((methodName, faultName) => manager.paymentGateway.setFault(methodName, faultName));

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
