import { UNPAID_CHARGE_STATUSES } from '../../functions/domain/charges';
import { CLOSED_REQUEST_STATUSES } from '../../functions/domain/requests';
import { LIST_PAGE_SIZE, THREAD_PAGE_SIZE } from '../config/constants';

/**
 * @typedef {object} Query Plain data that describes one document or one list.
 * @property {string} key Names the listener and the cached result. It is a document's path, and leaves out a
 *   list's `limit` so that one page length replaces another.
 * @property {string} collectionName
 * @property {string} [documentId] Set for a document, which has none of the properties below.
 * @property {string} [path] The collection's path.
 * @property {[string, '==' | '!=' | '<' | '>=' | 'in' | 'not-in' | 'array-contains', unknown][]} [filters] The cache evaluates these
 *   too, so each field, and that of `order`, must be in the record's schema. A range's operand is an
 *   instant in whole epoch milliseconds.
 * @property {[string, 'asc' | 'desc']} [order]
 * @property {number} [limit]
 */

const MAX_UNREAD_NOTIFICATIONS = 50;
const MAX_BATCH_SIZE = 400;
const OLDEST_FIRST = ['createdAt', 'asc'];
const NEWEST_FIRST = ['createdAt', 'desc'];

export function getDocumentQuery(collectionName, documentId) {
  return documentId ? { key: `${collectionName}/${documentId}`, collectionName, documentId } : null;
}

function createListQuery(path, { filters = [], order, limit }) {
  const key = `${path}?${JSON.stringify([filters, order])}`;
  return { key, collectionName: path.split('/').at(-1), path, filters, order, limit };
}

function createTenancyQuery(collectionName, tenancyId, { filters = [], ...options }) {
  return createListQuery(collectionName, {
    filters: [['tenancyId', '==', tenancyId], ...filters],
    ...options,
  });
}

export const getTenanciesQuery = (uid) =>
  createListQuery('tenancies', { filters: [['tenantId', '==', uid]] });

export const getPaymentMethodsQuery = (uid) =>
  createListQuery('paymentMethods', { filters: [['tenantId', '==', uid]] });

export const getNotificationsQuery = (uid) =>
  createListQuery('notifications', {
    filters: [['tenantId', '==', uid]],
    order: NEWEST_FIRST,
    limit: LIST_PAGE_SIZE,
  });

export const getUnreadNotificationsQuery = (uid) =>
  createListQuery('notifications', {
    filters: [
      ['tenantId', '==', uid],
      ['readAt', '==', null],
    ],
    order: NEWEST_FIRST,
    limit: MAX_UNREAD_NOTIFICATIONS,
  });

export const getUnreadNotificationsThroughQuery = (uid, time) =>
  createListQuery('notifications', {
    filters: [...getUnreadNotificationsQuery(uid).filters, ['createdAt', '<', Math.floor(time) + 1]],
    order: NEWEST_FIRST,
    limit: MAX_BATCH_SIZE,
  });

// `not-in` keeps a request visible when its status is one that this release does not know.
export const getOpenRequestsQuery = (tenancyId) =>
  createTenancyQuery('maintenanceRequests', tenancyId, {
    filters: [['status', 'not-in', CLOSED_REQUEST_STATUSES]],
  });

export const getClosedRequestsQuery = (tenancyId) =>
  createTenancyQuery('maintenanceRequests', tenancyId, {
    filters: [['status', 'in', CLOSED_REQUEST_STATUSES]],
    order: ['updatedAt', 'desc'],
    limit: LIST_PAGE_SIZE,
  });

export const getFollowUpsQuery = (tenancyId) =>
  createTenancyQuery('maintenanceRequests', tenancyId, { filters: [['previousRequestId', '!=', null]] });

export const getAllRequestsQuery = (tenancyId) => createTenancyQuery('maintenanceRequests', tenancyId, {});

export const getChargeQuestionsQuery = (tenancyId, chargeId) =>
  createTenancyQuery('maintenanceRequests', tenancyId, { filters: [['chargeId', '==', chargeId]] });

const createMessagesQuery = (requestId, order, filters) =>
  createListQuery(`maintenanceRequests/${requestId}/messages`, { filters, order, limit: THREAD_PAGE_SIZE });

export const getMessagesQuery = (requestId) => createMessagesQuery(requestId, NEWEST_FIRST);

export const getMessagesFromQuery = (requestId, time) =>
  createMessagesQuery(requestId, OLDEST_FIRST, [['createdAt', '>=', time]]);

export const getMessagesBeforeQuery = (requestId, time) =>
  createMessagesQuery(requestId, NEWEST_FIRST, [['createdAt', '<', time]]);

export const getUnreadMessagesQuery = (requestId) =>
  createMessagesQuery(requestId, OLDEST_FIRST, [
    ['senderRole', '==', 'manager'],
    ['readAt', '==', null],
  ]);

export const getUnpaidChargesQuery = (tenancyId) =>
  createTenancyQuery('charges', tenancyId, {
    filters: [['status', 'in', UNPAID_CHARGE_STATUSES]],
    order: ['dueDate', 'asc'],
  });

export const getLatestRentQuery = (tenancyId) =>
  createTenancyQuery('charges', tenancyId, {
    filters: [['kind', '==', 'rent']],
    order: ['dueDate', 'desc'],
    limit: 1,
  });

/** Finds rent that was billed without a `kind`. A deposit can have the same amount, so it reads a few. */
export const getRentSizedChargesQuery = (tenancyId, rentAmountCents) =>
  createTenancyQuery('charges', tenancyId, {
    filters: [['amountCents', '==', rentAmountCents]],
    order: ['dueDate', 'desc'],
    limit: 3,
  });

export const getUnreconciledChargesQuery = (tenancyId) =>
  createTenancyQuery('charges', tenancyId, { filters: [['isUnreconciled', '==', true]] });

export const getAutopayQuery = (tenancyId) => createTenancyQuery('autopays', tenancyId, {});

export const getInsurancePolicyQuery = (tenancyId) => createTenancyQuery('insurancePolicies', tenancyId, {});

export const getConditionReportsQuery = (tenancyId) => createTenancyQuery('conditionReports', tenancyId, {});

export const getAllChargesQuery = (tenancyId) => createTenancyQuery('charges', tenancyId, {});

export const getPaymentsQuery = (tenancyId) =>
  createTenancyQuery('payments', tenancyId, { order: NEWEST_FIRST, limit: LIST_PAGE_SIZE });

export const getChargePaymentsQuery = (tenancyId, chargeId) =>
  createTenancyQuery('payments', tenancyId, { filters: [['chargeIds', 'array-contains', chargeId]] });

export const getDocumentsQuery = (tenancyId, kind) =>
  createTenancyQuery('documents', tenancyId, {
    filters: kind ? [['kind', '==', kind]] : [],
    order: NEWEST_FIRST,
    limit: LIST_PAGE_SIZE,
  });
