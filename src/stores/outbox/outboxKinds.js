import * as v from 'valibot';
import { REPORT_KINDS } from '../../../functions/domain/conditionReports';
import { t } from '../../../functions/domain/translation';
import { toReportFields } from '../../utils/reportContent';
import { formatReportText } from '../../utils/reportDraftPresentation';

/**
 * @typedef {object} OutboxItem
 * @property {string} kind A key of `OUTBOX_KINDS`.
 * @property {string} id The id of the document that it becomes, so that a repeated write cannot duplicate it.
 * @property {string} tenancyId
 * @property {object} fields
 * @property {{id: string, fileName: string, mimeType: string, fileUrl?: string}[]} attachments
 * @property {boolean} [isWriteAttempted] Whether a write has started that the server has not refused.
 * @property {string} [refusalCode] One of `REFUSAL_CODES`.
 *
 * @typedef {object} OutboxKind
 * @property {() => string} getWaitingTitle The reminder's title for one item that will be retried.
 * @property {() => string} getFailureTitle The reminder's title for one item that needs the tenant.
 * @property {(item: OutboxItem) => string} getLinkPath The deep link to the screen that shows the item.
 * @property {(item: OutboxItem) => string} getText What the tenant wrote, to show and copy after a refusal.
 * @property {object} schema Validates what a stored item has beyond the common fields.
 * @property {(item: OutboxItem) => string} getQueueId Items of one queue are sent in order. Discarding the item
 *   whose id is the queue's discards the queue.
 * @property {(item: OutboxItem) => boolean} needsAttachment Whether the item is empty without its attachments.
 * @property {(item: OutboxItem, context: {api: import('../../services/api').Api}) => Promise<boolean>} isOnServer
 * @property {(item: OutboxItem, context: {api: import('../../services/api').Api, uid: string}) => Promise<void>} writeItem
 *   Idempotent. Runs once every attachment has its `fileUrl`.
 */

/** @type {Record<string, OutboxKind>} */
export const OUTBOX_KINDS = {
  request: {
    getWaitingTitle: () => t('Your request is waiting to send'),
    getFailureTitle: () => t('Your request couldn’t be sent'),
    getLinkPath: (item) => `requests/${item.id}`,
    schema: v.object({ fields: v.object({ title: v.string(), description: v.string() }) }),
    getQueueId: (item) => item.id,
    needsAttachment: () => false,
    getText: ({ fields }) => `${fields.title}\n${fields.description}`,
    isOnServer: ({ id }, { api }) => api.hasRequest(id),
    writeItem: ({ id, tenancyId, fields, attachments }, { api }) =>
      api.createRequest(id, {
        ...fields,
        tenancyId,
        photos: attachments.map(({ id: photoId, fileUrl, width, height }) => ({
          id: photoId,
          fileUrl,
          width,
          height,
        })),
      }),
  },

  message: {
    getWaitingTitle: () => t('Your message is waiting to send'),
    getFailureTitle: () => t('Your message couldn’t be sent'),
    getLinkPath: (item) => `requests/${item.requestId}`,
    schema: v.object({ requestId: v.string(), fields: v.object({ body: v.string() }) }),
    getQueueId: (item) => item.requestId,
    needsAttachment: (item) => !item.fields.body,
    getText: ({ fields }) => fields.body,
    isOnServer: ({ id, requestId }, { api }) => api.hasMessage(requestId, id),
    writeItem: ({ id, requestId, fields, attachments }, { api, uid }) =>
      api.createMessage(id, {
        ...fields,
        requestId,
        senderId: uid,
        photoUrl: attachments[0]?.fileUrl ?? null,
      }),
  },

  report: {
    getWaitingTitle: () => t('Your report is waiting to send'),
    getFailureTitle: () => t('Your report couldn’t be sent'),
    getLinkPath: () => 'lease',
    schema: v.object({
      fields: v.object({
        kind: v.picklist(REPORT_KINDS),
        rooms: v.array(v.object({ items: v.array(v.object({ note: v.string() })) })),
        meters: v.array(v.object({ reading: v.string() })),
        keys: v.array(v.object({ count: v.string() })),
      }),
    }),
    getQueueId: (item) => item.id,
    needsAttachment: () => false,
    getText: ({ fields }) => formatReportText(fields),
    isOnServer: ({ id }, { api }) => api.hasConditionReport(id),
    writeItem: ({ id, tenancyId, fields, attachments }, { api }) =>
      api.createConditionReport({
        reportId: id,
        tenancyId,
        kind: fields.kind,
        ...toReportFields(fields, attachments),
      }),
  },
};
