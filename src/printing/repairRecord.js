import { countDaysBetween, formatDayCount, formatFullDate } from '../../functions/domain/calendarDate';
import { formatMessageBody } from '../../functions/domain/messageEvents';
import { renderMarkup } from '../../functions/domain/printing/html';
import { listPartyFacts, renderFacts, renderPage } from '../../functions/domain/printing/layout';
import { CLOSED_REQUEST_STATUSES, getRequestStatusLabel } from '../../functions/domain/requests';
import { t } from '../../functions/domain/translation';
import { findMissingRequestId, getChainLabel } from '../utils/repairChain';
import { describeCategory } from '../utils/requestPresentation';
import { describeMissingPhotos, formatInstant, renderPhoto } from './recordParts';

/**
 * @typedef {object} RequestRecord
 * @property {object[]} chain Requests, oldest first, each with its `messages`, oldest first.
 * @property {Record<string, string>} photoDataUris By file URL. A photo that could not be retrieved has no entry.
 * @property {number} missingPhotoCount
 * @property {object} parties
 * @property {object} clock
 * @property {number} now
 */

const getSenderLabels = () => ({ tenant: t('Tenant'), manager: t('Manager'), system: t('Status') });

function describeTimeOpen(request, { now, clock }) {
  const isClosed = CLOSED_REQUEST_STATUSES.includes(request.status);
  const endTime = isClosed ? (request.statusTimes[request.status] ?? request.updatedAt) : now;
  const dayCount = countDaysBetween(clock.getDate(request.createdAt), clock.getDate(endTime));
  if (isClosed) return dayCount === 0 ? t('Closed the same day') : formatDayCount(dayCount);
  return dayCount === 0
    ? t('Reported today, still open')
    : t('{{count}} days, still open', { count: dayCount });
}

function describeOmissions({ chain, missingPhotoCount }) {
  return [
    findMissingRequestId(chain) &&
      t('An earlier request for this repair was removed and is not in this record.'),
    describeMissingPhotos(missingPhotoCount),
  ]
    .filter(Boolean)
    .join(' ');
}

function listRepairFacts(request, record) {
  const categoryLabel = describeCategory(request.category).label;
  return [
    [
      t('Category'),
      request.isUrgent ? t('{{category}}, marked urgent', { category: categoryLabel }) : categoryLabel,
    ],
    [t('Reported'), formatInstant(request.createdAt, record.clock)],
    [t('Status'), getRequestStatusLabel(request.status)],
    [t('Time open'), describeTimeOpen(request, record)],
    [t('Permission to enter'), request.entryAllowed ? t('Given') : t('Not given')],
    [t('Preferred time'), request.preferredTime],
    [t('Request reference'), request.id],
  ];
}

/** Renders a request's description, photos and messages. `firstEntry` is the text of its creation. */
function renderThread(request, firstEntry, { photoDataUris, clock }) {
  const renderEntry = ({ createdAt, senderRole, body, photoUrl }) =>
    renderMarkup`<tr><td class="nowrap">${formatInstant(createdAt, clock)}</td><td class="nowrap">${getSenderLabels()[senderRole]}</td>
<td><p class="text" dir="auto">${senderRole === 'system' ? renderMarkup`<b>${body}</b>` : body}</p>${photoUrl && renderPhoto(photoDataUris[photoUrl])}</td></tr>`;
  const renderFigure = (photo, index) =>
    renderMarkup`<figure>${renderPhoto(photoDataUris[photo.fileUrl])}<figcaption class="secondary">${t('Photo {{number}}', { number: index + 1 })}</figcaption></figure>`;
  const entries = [
    { createdAt: request.createdAt, senderRole: 'system', body: firstEntry },
    ...request.messages.map((message) => ({ ...message, body: formatMessageBody(message) })),
  ];
  return renderMarkup`<h2 dir="auto">${request.title}</h2><p class="text" dir="auto">${request.description}</p>
${request.photos.length > 0 && renderMarkup`<h2>${t('Photos')}</h2>${request.photos.map(renderFigure)}`}
<h2>${t('History')}</h2><table><thead><tr><th>${t('Time', { context: 'thread' })}</th><th>${t('From', { context: 'thread' })}</th><th>${t('Entry', { context: 'thread' })}</th></tr></thead><tbody>${entries.map(renderEntry)}</tbody></table>`;
}

/** Renders a table of the chain's requests, followed by a section for each. */
function renderChain(record) {
  const { chain, clock } = record;
  const renderRow = (request) =>
    renderMarkup`<tr><td class="nowrap">${getChainLabel(chain, request)}</td><td>${formatFullDate(clock.getDate(request.createdAt))}</td>
<td>${getRequestStatusLabel(request.status)}</td><td>${describeTimeOpen(request, record)}</td></tr>`;
  const renderSection = (request) =>
    renderMarkup`<h2 class="section">${getChainLabel(chain, request)}</h2>${renderFacts(listRepairFacts(request, record))}
${renderThread(request, t('Reported'), record)}`;
  return renderMarkup`<table><thead><tr><th>${t('Request')}</th><th>${t('Reported')}</th><th>${t('Status')}</th><th>${t('Time open')}</th></tr></thead>
<tbody>${chain.map(renderRow)}</tbody></table>${chain.map(renderSection)}`;
}

function renderRecordPage(record, { title, facts, content }) {
  return renderPage({
    title,
    subtitle: t('Prepared {{date}}', { date: formatInstant(record.now, record.clock) }),
    warning: describeOmissions(record),
    facts: [...listPartyFacts(record.parties), ...facts],
    content,
    note: t('Prepared from the tenant’s Porchlight account. Times were recorded by the server.'),
  });
}

/** @param {RequestRecord} record */
export function renderRepairRecord(record) {
  const [request] = record.chain;
  const hasFollowUps = record.chain.length > 1;
  return renderRecordPage(record, {
    title: t('Repair record'),
    facts: hasFollowUps ? [] : listRepairFacts(request, record),
    content: hasFollowUps ? renderChain(record) : renderThread(request, t('Reported'), record),
  });
}

/** @param {RequestRecord} record Its `chain` holds only the question. */
export function renderQuestionRecord(record) {
  const [question] = record.chain;
  return renderRecordPage(record, {
    title: t('Question record'),
    facts: [
      [t('Asked'), formatInstant(question.createdAt, record.clock)],
      [t('Question reference'), question.id],
    ],
    content: renderThread(question, t('Asked'), record),
  });
}
