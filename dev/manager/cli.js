import { readFile } from 'node:fs/promises';
import { parse as parsePath, resolve } from 'node:path';
import { Argument, Command, Option } from 'commander';
import { TOTP } from 'otpauth';
import QRCode from 'qrcode';
import { formatInviteLink } from '../../functions/domain/inviteCode.js';
import { toMediaPath } from '../../functions/domain/media.js';
import { formatMoney } from '../../functions/domain/money.js';
import { formatChargeLabels } from '../../functions/domain/payments.js';
import { REQUEST_STAGES } from '../../functions/domain/requests.js';
import { JOBS } from '../../functions/handlers/schedules.js';
import { PROVIDER_OUTCOMES } from '../fakes/server/paymentGateway.js';
import { getFunctionUrl, LOOPBACK_HOST, PROFILES } from '../profiles.js';
import { MAIN_PROPERTY_ID } from '../seed/logins.js';
import { parseAmount, parseCount, parseDate, parsePercent, parseTime } from './arguments.js';
import { createManagerConsole } from './console.js';
import { findId, findTenant } from './lookups.js';

const profile = PROFILES[process.env.PORCHLIGHT_PROFILE ?? 'dev'];
const manager = createManagerConsole(profile);
const program = new Command('npm run manager --')
  .description(
    'Acts as the manager, the payment provider and the scheduler.\n<tenant> is an email or the part before the @. An <id> can be shortened to its first characters.',
  )
  .hook('preAction', () =>
    fetch(`http://${LOOPBACK_HOST}:${profile.ports.hub}`).catch(() =>
      program.error('The emulators are not running. Start them with npm run dev.'),
    ),
  );

const addCommand = (signature, description) => program.command(signature).description(description);
const findRequestId = (idPrefix) => findId(manager, 'maintenanceRequests', idPrefix);
const sortByCreation = (records) =>
  records.sort((left, right) => left.createdAt.toMillis() - right.createdAt.toMillis());
const omitUndefined = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

async function listTenancyRecords(collectionName, tenantName) {
  return sortByCreation(
    await manager.listRecords(collectionName, {
      tenancyId: (await findTenant(manager, tenantName)).tenancyId,
    }),
  );
}

addCommand('tenants', 'list tenants').action(async () => {
  console.table(await manager.listRecords('tenants'), ['fullName', 'email', 'twoFactorEnabled']);
});

addCommand('invite <email>', 'create a unit and an invite, and print its code and QR code')
  .option('--unit <label>', 'unit label', 'Apt 6A')
  .option('--rent <amount>', 'monthly rent', parseAmount, 120_000)
  .action(async (email, { unit, rent }) => {
    const { code } = await manager.createInvite({
      propertyId: MAIN_PROPERTY_ID,
      email,
      unit: { label: unit },
      terms: { rentAmountCents: rent },
    });
    console.log(
      `${await QRCode.toString(formatInviteLink(code), { type: 'terminal', small: true })}\nInvite code: ${code}`,
    );
  });

addCommand('end-tenancy <tenant>', 'end the tenant’s active tenancy').action(async (tenant) => {
  await manager.updateRecord(`tenancies/${(await findTenant(manager, tenant)).tenancyId}`, {
    status: 'ended',
  });
});

addCommand('requests <tenant>', 'list requests').action(async (tenant) => {
  console.table(await listTenancyRecords('maintenanceRequests', tenant), [
    'id',
    'title',
    'status',
    'isUrgent',
  ]);
});

addCommand('thread <id>', 'print a request’s photos and messages, and mark them as seen').action(
  async (id) => {
    const requestId = await findRequestId(id);
    const toLink = (fileUrl) =>
      fileUrl ? `${getFunctionUrl(profile, 'fakeProviders')}/media?path=${toMediaPath(fileUrl)}` : '';
    const { title, description, photos } = await manager.readRecord(`maintenanceRequests/${requestId}`);
    console.log([title, description, ...photos.map((photo) => toLink(photo.fileUrl))].join('\n'));
    for (const message of sortByCreation(
      await manager.listRecords(`maintenanceRequests/${requestId}/messages`),
    )) {
      console.log(`${message.senderRole}: ${message.body} ${toLink(message.photoUrl)}`);
    }
    await manager.readThread(requestId);
  },
);

addCommand('advance <id>', 'move a request forward')
  .addArgument(new Argument('<status>').choices(REQUEST_STAGES.slice(1)))
  .option('--at <time>', 'visit time, required for scheduled', parseTime)
  .action(async (id, status, { at }) =>
    manager.advanceRequest(await findRequestId(id), status, at?.getTime()),
  );

addCommand('message <id> <text...>', 'send a message in a request’s thread').action(async (id, words) => {
  await manager.sendMessage(await findRequestId(id), words.join(' '));
});

addCommand('charge <tenant> <label>', 'add a charge')
  .argument('<amount>', 'amount', parseAmount)
  .option('--due <date>', 'due date (default: today)', parseDate)
  .option('--rent', 'the charge is monthly rent')
  .action(async (tenant, label, amountCents, { due, rent }) => {
    await manager.addCharge(
      await findTenant(manager, tenant),
      omitUndefined({ label, amountCents, dueDate: due, kind: rent ? 'rent' : 'other' }),
    );
  });

addCommand('contact <tenant>', 'edit the contact details of the tenant’s property')
  .option('--name <name>')
  .option('--phone <phone>')
  .option('--email <email>')
  .option('--office-hours <text>')
  .option('--emergency-phone <phone>')
  .action(async (tenant, fields) => {
    const { propertyId } = await findTenant(manager, tenant);
    await manager.updateRecord(`landlordContacts/${propertyId}`, { propertyId, ...fields });
  });

addCommand('settings <tenant>', 'edit the payment settings of the tenant’s property')
  .addOption(new Option('--online <state>', 'online payments').choices(['on', 'off']))
  .option('--percent <percent>', 'card surcharge percentage', parsePercent)
  .option('--fixed <amount>', 'fixed card surcharge', parseAmount)
  .action(async (tenant, { online, percent, fixed }) => {
    const fields = {
      onlineEnabled: online && online === 'on',
      cardSurchargePercent: percent,
      cardSurchargeFixedCents: fixed,
    };
    await manager.updateRecord(
      `paymentSettings/${(await findTenant(manager, tenant)).propertyId}`,
      omitUndefined(fields),
    );
  });

addCommand('share <tenant> <file>', 'share a file')
  .option('--title <title>', 'title (default: the file’s name)')
  .action(async (tenant, file, { title }) => {
    // npm runs scripts in the project root and reports the caller's directory in INIT_CWD.
    const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', file));
    await manager.shareDocument(await findTenant(manager, tenant), {
      bytes,
      title: title ?? parsePath(file).name,
    });
  });

addCommand('payments <tenant>', 'list payments').action(async (tenant) => {
  const payments = await listTenancyRecords('payments', tenant);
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
  command.action(async (id, { reason }) =>
    manager.applyPaymentOutcome(await findId(manager, 'payments', id), outcomeName, reason),
  );
}

addCommand('run', 'run a scheduled job')
  .addArgument(new Argument('<job>').choices(Object.keys(JOBS)))
  .option('--at <time>', 'time that the job sees (default: now)', parseTime)
  .action((job, { at }) => manager.runJob(job, at));

addCommand('fail-uploads', 'make the app’s next uploads fail; 0 clears it')
  .argument('<count>', 'number of attempts that fail', parseCount)
  .action(manager.mediaStore.failNextUploads);

addCommand('totp <tenant>', 'print the tenant’s current two-factor code').action(async (tenant) => {
  const state = await manager.readRecord(`twoFactorSecrets/${(await findTenant(manager, tenant)).uid}`);
  if (!state) throw new Error(`${tenant} has no two-factor secret.`);
  console.log(new TOTP({ secret: state.secret }).generate());
});

try {
  await program.parseAsync();
} catch (error) {
  program.error(error.message);
}
process.exit();
