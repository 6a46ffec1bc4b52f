import { isDailyLimitCode } from '../../../functions/domain/dailyLimits';
import { isConnectionFailure, isRefusal } from '../../utils/errors';
import { isUploaded } from './outboxItems';
import { OUTBOX_KINDS } from './outboxKinds';

/** The deliveries that repeating the write cannot fix. They are persisted as the item's `refusalCode`. */
export const REFUSAL_CODES = ['tenancy-ended', 'request-deleted', 'refused'];

const PERMANENT_UPLOAD_CODES = ['provider-not-configured', 'file-missing'];

const getQueueId = (item) => OUTBOX_KINDS[item.kind].getQueueId(item);

/** Maps the error of an attempt to a value of `deliveries`. */
export function getFailedDelivery(error, isOnline) {
  const { code } = error;
  if (code === 'upload-failed') return isOnline ? code : 'waiting';
  if (isConnectionFailure(error)) return 'waiting';
  if (code === 'storage-full' || isDailyLimitCode(code) || REFUSAL_CODES.includes(code)) return code;
  return isRefusal(error) ? 'refused' : 'failed';
}

/** Returns the key of the tenant's words for an item, from its own delivery and that of its queue's head. */
export function selectDeliveryStatus({ items, deliveries, uploads }, itemId, isOffline) {
  const item = items.find(({ id }) => id === itemId);
  if (!item) return 'sending';
  const head = items.find((other) => getQueueId(other) === getQueueId(item));
  if (head.refusalCode) return head.refusalCode;

  const delivery = deliveries[head.id] ?? 'sending';
  const uploadCodes = head.attachments.map(({ id }) => uploads[id]?.errorCode);
  const permanentUploadCode = PERMANENT_UPLOAD_CODES.find((code) => uploadCodes.includes(code));
  const isSentOnReconnection =
    isOffline && !permanentUploadCode && ['sending', 'waiting', 'upload-failed'].includes(delivery);
  if (item.isWriteAttempted && (isSentOnReconnection || delivery === 'waiting')) return 'unconfirmed';
  if (isSentOnReconnection) return 'offline';
  if (item === head) return permanentUploadCode ?? delivery;
  if (!head.attachments.every(isUploaded)) return 'behind-photo';
  return delivery === 'sending' ? delivery : 'behind-item';
}

/** Groups `items` into the queues whose head was refused, each oldest first. */
export function listRefusedQueues(items) {
  return [...new Set(items.map(getQueueId))]
    .map((queueId) => items.filter((item) => getQueueId(item) === queueId))
    .filter(([head]) => head.refusalCode);
}
