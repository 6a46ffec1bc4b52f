import { formatHomeName } from '../../domain/homeName.js';
import { isPushEnabled } from '../../domain/notificationKinds.js';
import { countCharacters, truncateText } from '../../domain/text.js';
import { withLanguage } from '../../domain/translation.js';
import { readDocument, readQuery } from '../firestore.js';
import { findUnit, getTenanciesQuery } from '../homes/homes.js';
import { getDeviceTokenReference, getDeviceTokensQuery, pruneDeviceTokens } from './deviceTokens.js';

const MAX_PREVIEW_LENGTH = 240;

/** Shortens `text` to fit a push payload. */
export function truncatePreview(text) {
  return countCharacters(text) > MAX_PREVIEW_LENGTH ? `${truncateText(text, MAX_PREVIEW_LENGTH)}…` : text;
}

export const readProfile = ({ firestore }, tenantId) => readDocument(firestore.doc(`tenants/${tenantId}`));

/** Calls `createText` in the language of `tenant`, a profile or null, and returns the row's `title` and `body`. */
export function renderNotificationText(tenant, createText) {
  const { title, body } = withLanguage(tenant?.language, createText);
  return { title: truncatePreview(title), body: truncatePreview(body) };
}

/** Prefixes the row's body with its home's name if the recipient has several tenancies. */
async function formatPushBody(context, { tenantId, tenancyId, body }) {
  if (!tenancyId) return body;
  const tenancies = await readQuery(getTenanciesQuery(context.firestore, tenantId));
  if (tenancies.length < 2) return body;
  const tenancy = tenancies.find(({ id }) => id === tenancyId);
  const unit = await findUnit(context, tenancy);
  return unit ? truncatePreview(`${formatHomeName(unit)} · ${body}`) : body;
}

/** A security alert also goes to the sessions that have just ended, because they may be the owner's. It is their last push. */
async function listRecipientDevices(context, { tenantId, kind }) {
  if (kind !== 'security') return pruneDeviceTokens(context, tenantId);
  const devices = await readQuery(getDeviceTokensQuery(context.firestore, tenantId));
  await pruneDeviceTokens(context, tenantId);
  return devices;
}

async function sendPush(context, tenant, id, row) {
  const { firestore, pushService } = context;
  if (!isPushEnabled(tenant?.notificationPreferences, row.kind)) return;
  const devices = (await listRecipientDevices(context, row)).map(({ token, platform }) => ({
    token,
    platform,
  }));
  if (devices.length === 0) return;
  const { deadTokens } = await pushService.send(devices, {
    title: row.title,
    body: await formatPushBody(context, row),
    channelId: row.kind,
    data: { notificationId: id, tenantId: row.tenantId, tenancyId: row.tenancyId, path: row.path },
  });
  await Promise.all(deadTokens.map((token) => getDeviceTokenReference(firestore, token).delete()));
}

/**
 * Writes the inbox row and sends its push, once per `id`. A repeated call sends again only if the push
 * provider failed. `path` is an entry of the app's deep link table. A row with `readAt` adds no unread badge.
 *
 * `createText` synchronously returns `{ title, body }`. It runs in the recipient's language, so it must also format
 * the dates, amounts and lists.
 */
export async function notifyTenant(
  context,
  { id, tenantId, tenancyId = null, kind, createText, path, createdAt, readAt = null },
) {
  if (!tenantId) return;
  const { firestore } = context;
  const reference = firestore.doc(`notifications/${id}`);
  const tenant = await readProfile(context, tenantId);
  const row = { tenantId, tenancyId, kind, ...renderNotificationText(tenant, createText), path };
  const isPushDue = await firestore.runTransaction(async (transaction) => {
    const account = await readDocument(firestore.doc(`accounts/${tenantId}`), transaction);
    const existingRow = await readDocument(reference, transaction);
    if (account?.status !== 'active' || (existingRow && !existingRow.hasPushFailed)) return false;
    if (existingRow) transaction.update(reference, { hasPushFailed: false });
    else {
      transaction.create(reference, {
        ...row,
        createdAt: createdAt ?? context.getCurrentTime(),
        readAt,
      });
    }
    return true;
  });
  if (!isPushDue) return;
  try {
    await sendPush(context, tenant, id, row);
  } catch (error) {
    if (error.code === 'provider-not-configured') return;
    await reference.update({ hasPushFailed: true });
    throw error;
  }
}

export function notifyTenancy(context, tenancy, notification) {
  return notifyTenant(context, { tenantId: tenancy.tenantId, tenancyId: tenancy.id, ...notification });
}
