import { readFile } from 'node:fs/promises';
import { parse as parsePath, resolve } from 'node:path';
import mime from 'mime';
import { TOTP } from 'otpauth';
import QRCode from 'qrcode';
import { formatInviteLink } from '../../../functions/domain/inviteCode.js';
import { detectMimeType } from '../../../functions/domain/media.js';
import { MAIN_PROPERTY_ID } from '../../seed/logins.js';
import { omitUndefined, parseAmount, parseCount, parseDate } from '../arguments.js';
import { findTenant } from '../lookups.js';

async function readInputFile(file) {
  // npm runs scripts in the project root and reports the caller's directory in INIT_CWD.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', file));
  return { bytes, mimeType: detectMimeType(bytes) ?? mime.getType(file) ?? 'application/octet-stream' };
}

export function addTenancyCommands({ manager, addCommand }) {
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
      console.log(await QRCode.toString(formatInviteLink(code), { type: 'terminal', small: true }));
      console.log(`Invite code: ${code}`);
    });

  addCommand('terms <tenant>', 'edit the rent of the tenant’s active tenancy')
    .option('--rent <amount>', 'monthly rent', parseAmount)
    .option('--due-day <day>', 'due day, from 1 to 28', parseCount)
    .action(async (tenantName, { rent, dueDay }) => {
      const { tenancyId } = await findTenant(manager, tenantName);
      await manager.updateRecord(`tenancies/${tenancyId}`, omitUndefined({ rentAmountCents: rent, dueDay }));
    });

  addCommand('lease <tenant>', 'edit the lease of the tenant’s active tenancy')
    .option('--end <date>', 'last day of the term', parseDate)
    .option('--deposit <amount>', 'deposit held', parseAmount)
    .option('--notice-days <count>', 'notice period in days', parseCount)
    .option('--file <file>', 'share a file as the lease document')
    .action(async (tenantName, { end, deposit, noticeDays, file }) => {
      const tenant = await findTenant(manager, tenantName);
      const leaseDocumentId =
        file &&
        (await manager.shareDocument(tenant, { ...(await readInputFile(file)), title: 'Lease agreement' }));
      await manager.updateRecord(
        `tenancies/${tenant.tenancyId}`,
        omitUndefined({ endDate: end, depositCents: deposit, noticeDays, leaseDocumentId }),
      );
    });

  addCommand('end-tenancy <tenant>', 'end the tenant’s active tenancy').action(async (tenantName) => {
    const { tenancyId } = await findTenant(manager, tenantName);
    await manager.updateRecord(`tenancies/${tenancyId}`, { status: 'ended' });
  });

  addCommand('contact <tenant>', 'edit the contact details of the tenant’s property')
    .option('--name <name>')
    .option('--phone <phone>')
    .option('--email <email>')
    .option('--office-hours <text>')
    .option('--emergency-phone <phone>')
    .action(async (tenantName, fields) => {
      const { propertyId } = await findTenant(manager, tenantName);
      await manager.updateRecord(`landlordContacts/${propertyId}`, { propertyId, ...fields });
    });

  addCommand('share <tenant> <file>', 'share a file')
    .option('--title <title>', 'title (default: the file’s name)')
    .action(async (tenantName, file, { title = parsePath(file).name }) => {
      const tenant = await findTenant(manager, tenantName);
      const documentId = await manager.shareDocument(tenant, { ...(await readInputFile(file)), title });
      console.log(`Document id: ${documentId}`);
    });

  addCommand('replace-file <documentId> <file>', 'replace a shared document’s file at the same URL').action(
    async (documentId, file) => manager.replaceDocumentFile(documentId, await readInputFile(file)),
  );

  addCommand('totp <tenant>', 'print the tenant’s current two-factor code').action(async (tenantName) => {
    const { uid } = await findTenant(manager, tenantName);
    const state = await manager.readRecord(`twoFactorSecrets/${uid}`);
    if (!state) throw new Error(`${tenantName} has no two-factor secret.`);
    console.log(new TOTP({ secret: state.secret }).generate());
  });
}
