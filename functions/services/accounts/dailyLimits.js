import { DAILY_LIMITS } from '../../domain/dailyLimits.js';
import { AppError } from '../../domain/errors.js';
import { readDocument } from '../firestore.js';
import { readActiveAccount } from './activeAccount.js';

const WINDOW_MS = 24 * 60 * 60_000;

/**
 * Adds `creation` (`id`, and `createdAt` in epoch milliseconds) to the tenant's log for `kind`. A full log sets the
 * account's `blockedUntil[kind]`, which firestore.rules checks. The result does not depend on the order or
 * repetition of calls. It reads and then writes, so it must follow the transaction's other reads.
 */
async function logCreation({ firestore }, transaction, { uid, kind, creation }) {
  const { maxCount } = DAILY_LIMITS[kind];
  const reference = firestore.doc(`creationLogs/${uid}-${kind}`);
  const loggedCreations = (await readDocument(reference, transaction))?.creations ?? [];
  if (loggedCreations.some(({ id }) => id === creation.id)) return;
  const allCreations = [...loggedCreations, creation].sort((left, right) => left.createdAt - right.createdAt);
  const windowStart = allCreations.at(-1).createdAt - WINDOW_MS;
  const creations = allCreations.filter(({ createdAt }) => createdAt > windowStart).slice(-maxCount);
  transaction.set(reference, { tenantId: uid, creations });
  if (creations.length < maxCount) return;
  const blockedUntil = { [kind]: new Date(creations[0].createdAt + WINDOW_MS) };
  transaction.set(firestore.doc(`accounts/${uid}`), { blockedUntil }, { merge: true });
}

function requireBelowLimit({ getCurrentTime }, account, kind) {
  const blockedUntil = account.blockedUntil?.[kind]?.toDate();
  if (!blockedUntil || blockedUntil <= getCurrentTime()) return;
  const { maxCount, errorCode } = DAILY_LIMITS[kind];
  throw new AppError(
    errorCode,
    `The limit of ${maxCount} ${kind} applies until ${blockedUntil.toISOString()}`,
  );
}

/** Counts a `record` that the app wrote directly. Idempotent. */
export async function countCreation(context, uid, kind, { id, createdAt }) {
  if (!uid) return;
  await context.firestore.runTransaction(async (transaction) => {
    const account = await readDocument(context.firestore.doc(`accounts/${uid}`), transaction);
    if (account?.status !== 'active') return;
    await logCreation(context, transaction, { uid, kind, creation: { id, createdAt } });
  });
}

/** Counts the record `id` that `transaction` creates, or refuses it. Call it after the other reads and before any write. */
export async function consumeDailyLimit(context, transaction, { uid, kind, id }) {
  requireBelowLimit(context, await readActiveAccount(context, uid, transaction), kind);
  const creation = { id, createdAt: context.getCurrentTime().getTime() };
  await logCreation(context, transaction, { uid, kind, creation });
}

/** A denial by firestore.rules has no reason, so the app calls this to find out whether a limit caused it. */
export async function checkDailyLimit(context, caller, { kind }) {
  requireBelowLimit(context, await readActiveAccount(context, caller.uid), kind);
}
