import { countDaysBetween, formatDayCount, formatFullDate } from '../../functions/domain/calendarDate';
import { renderMarkup } from '../../functions/domain/printing/html';
import { listPartyFacts, renderPage } from '../../functions/domain/printing/layout';
import { CLOSED_REQUEST_STATUSES, getRequestStatusLabel } from '../../functions/domain/requests';

const SENDER_LABELS = { tenant: 'Tenant', manager: 'Manager', system: 'Status' };

function describeTimeOpen(request, now, clock) {
  const isClosed = CLOSED_REQUEST_STATUSES.includes(request.status);
  const endTime = isClosed ? (request.statusTimes[request.status] ?? request.updatedAt) : now;
  const dayCount = countDaysBetween(clock.getDate(request.createdAt), clock.getDate(endTime));
  if (isClosed) return dayCount === 0 ? 'Closed the same day' : formatDayCount(dayCount);
  return dayCount === 0 ? 'Reported today, still open' : `${formatDayCount(dayCount)}, still open`;
}

/** `messages` are oldest first. `photoDataUris` maps each photo's file URL to a data URI, or to null if it is unavailable. */
export function renderRepairRecord({ request, categoryLabel, messages, photoDataUris, parties, now, clock }) {
  const formatInstant = (instant) =>
    `${formatFullDate(clock.getDate(instant))} at ${clock.formatTimeWithZone(instant)}`;
  const renderPhoto = (fileUrl) =>
    photoDataUris[fileUrl]
      ? renderMarkup`<img src="${photoDataUris[fileUrl]}" alt="Attached photo">`
      : renderMarkup`<p class="secondary">A photo was attached but could not be retrieved.</p>`;
  const renderEntry = ({ createdAt, senderRole, body, photoUrl }) =>
    renderMarkup`<tr><td class="nowrap">${formatInstant(createdAt)}</td><td class="nowrap">${SENDER_LABELS[senderRole]}</td>
<td><p class="text" dir="auto">${senderRole === 'system' ? renderMarkup`<b>${body}</b>` : body}</p>${photoUrl && renderPhoto(photoUrl)}</td></tr>`;
  const renderFigure = (photo, index) =>
    renderMarkup`<figure>${renderPhoto(photo.fileUrl)}<figcaption class="secondary">Photo ${index + 1}</figcaption></figure>`;
  const entries = [{ createdAt: request.createdAt, senderRole: 'system', body: 'Reported' }, ...messages];

  return renderPage({
    title: 'Repair record',
    subtitle: `Prepared ${formatInstant(now)}`,
    facts: [
      ...listPartyFacts(parties),
      ['Category', `${categoryLabel}${request.isUrgent ? ', marked urgent' : ''}`],
      ['Reported', formatInstant(request.createdAt)],
      ['Status', getRequestStatusLabel(request.status)],
      ['Time open', describeTimeOpen(request, now, clock)],
      ['Permission to enter', request.entryAllowed ? 'Given' : 'Not given'],
      ['Preferred time', request.preferredTime],
    ],
    content: renderMarkup`<h2 dir="auto">${request.title}</h2><p class="text" dir="auto">${request.description}</p>
${request.photos.length > 0 && renderMarkup`<h2>Photos</h2>${request.photos.map(renderFigure)}`}
<h2>History</h2><table><thead><tr><th>Time</th><th>From</th><th>Entry</th></tr></thead><tbody>${entries.map(renderEntry)}</tbody></table>`,
    note: `Prepared from the tenant’s Porchlight account. Times were recorded by the server. Request reference: ${request.id}`,
  });
}
