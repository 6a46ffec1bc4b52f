import { formatFullDate } from '../../functions/domain/calendarDate';
import { listReportPhotos } from '../../functions/domain/conditionReports';
import { renderMarkup } from '../../functions/domain/printing/html';
import { listPartyFacts, renderPage } from '../../functions/domain/printing/layout';
import { t } from '../../functions/domain/translation';
import {
  describeRepairDates,
  getReportTitle,
  listComparisonSections,
  listReportSections,
} from '../utils/sentReportPresentation';
import { describeMissingPhotos, formatInstant, renderPhoto } from './recordParts';

/**
 * @typedef {object} PrintContext
 * @property {Record<string, string>} photoDataUris By file URL. A photo that could not be retrieved has no entry.
 * @property {number} missingPhotoCount
 * @property {object} parties
 * @property {object} clock
 * @property {number} now
 */

const STYLESHEET = renderMarkup`
  .section { margin: 22px 0 0; }
  .section + p { margin: 6px 0 0; break-after: avoid; }
  .entry { padding: 8px 0; border-bottom: 1px solid #e1e5ec; break-inside: avoid; }
  h3 .secondary { font-weight: 400; }
  .entry h3 { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; margin: 0 0 2px; font-size: 1.05em; }
  .badge { max-width: 60%; padding: 1px 10px; border-radius: 10px; font-size: .8em; color: #526077; background: #eef1f6; }
  .badge.success { color: #116644; background: #e1f5ea; }
  .badge.warning { color: #7a4300; background: #fff0d9; }
  .badge.danger { color: #a81e1e; background: #fdeaea; }
  .sides { display: grid; grid-template-columns: 1fr 1fr; gap: 20px; }
  .entry figure { width: 32%; margin: 0 1% 0 0; }
  .sides figure { width: 48%; margin-right: 2%; }
  .sides figure:only-of-type { width: 100%; }
  .entry img { max-height: 48mm; }
`;

const renderNote = (note) => note && renderMarkup`<p class="text" dir="auto">${note}</p>`;

const renderRemark = (remark) => remark && renderMarkup`<p class="text secondary">${remark}</p>`;

function renderEvidence({ note, photos }, photoDataUris) {
  const figures = photos.map(
    ({ fileUrl }) => renderMarkup`<figure>${renderPhoto(photoDataUris[fileUrl])}</figure>`,
  );
  return renderMarkup`${renderNote(note)}${figures}`;
}

function renderEntry(name, badge, content) {
  const badgeMarkup = badge && renderMarkup`<span class="badge ${badge.tone}">${badge.label}</span>`;
  return renderMarkup`<div class="entry"><h3><bdi>${name}</bdi>${badgeMarkup}</h3>${content}</div>`;
}

/** Repeats `sectionTitle`, because a section can continue on a page that does not have its heading. */
const renderHeading = (sectionTitle, name) =>
  renderMarkup`<bdi class="secondary">${sectionTitle}</bdi> · <bdi>${name}</bdi>`;

function renderSections(sections, renderSectionEntry) {
  return sections.map(
    ({ title, note, entries }) =>
      renderMarkup`<h2 class="section"><bdi>${title}</bdi></h2>${renderRemark(note)}${entries.length > 0 ? entries.map((entry) => renderSectionEntry({ ...entry, name: renderHeading(title, entry.name) })) : renderRemark(t('No items were listed.'))}`,
  );
}

function renderRepairs(repairs, clock) {
  const entries = repairs.map((repair) =>
    renderEntry(repair.title, null, [
      renderRemark(describeRepairDates(repair, clock)),
      renderNote(repair.description),
    ]),
  );
  return renderMarkup`<h2 class="section">${t('Repairs reported during the tenancy')}</h2>
${entries.length > 0 ? entries : renderRemark(t('No repairs were reported through Porchlight.'))}`;
}

function renderReportPage({ missingPhotoCount, parties, clock, now }, { title, facts, content }) {
  return renderPage({
    title,
    subtitle: t('Prepared {{date}}', { date: formatInstant(now, clock) }),
    warning: describeMissingPhotos(missingPhotoCount),
    facts: [...listPartyFacts(parties), ...facts],
    note: t(
      'This is the tenant’s own record. It does not show that the landlord has seen it or agreed to it. The server dated each report when it arrived, and a report cannot be edited in Porchlight after that. Photos may have been taken earlier, and are scaled down here.',
    ),
    stylesheet: STYLESHEET,
    content,
  });
}

/** @param {PrintContext & {report: object}} record */
export function renderConditionReport(record) {
  const { report, photoDataUris, clock } = record;
  return renderReportPage(record, {
    title: getReportTitle(report.kind),
    facts: [
      [t('Dated'), formatInstant(report.createdAt, clock)],
      [t('Photos'), String(listReportPhotos(report).length)],
      [t('Report reference'), report.id],
    ],
    content: renderSections(listReportSections(report), (entry) =>
      renderEntry(entry.name, entry.state, renderEvidence(entry, photoDataUris)),
    ),
  });
}

/** @param {PrintContext & {moveIn: object, moveOut: object, repairs: object[]}} record */
export function renderReportComparison(record) {
  const { moveIn, moveOut, repairs, photoDataUris, clock } = record;
  const renderSide = (label, report, entry) =>
    renderMarkup`<div><div class="secondary">${label} · ${formatFullDate(clock.getDate(report.createdAt))}</div>
${entry ? renderMarkup`<div><b>${entry.state.label}</b></div>${renderEvidence(entry, photoDataUris)}` : t('Not in this report')}</div>`;
  const renderPair = (pair) =>
    renderEntry(
      pair.name,
      pair.badge,
      renderMarkup`${renderRemark(pair.note)}<div class="sides">${renderSide(t('Move-in'), moveIn, pair.moveIn)}${renderSide(t('Move-out'), moveOut, pair.moveOut)}</div>`,
    );
  return renderReportPage(record, {
    title: t('Move-in and move-out'),
    facts: [
      [t('Photos'), String(listReportPhotos(moveIn).length + listReportPhotos(moveOut).length)],
      [t('Move-in report dated'), formatInstant(moveIn.createdAt, clock)],
      [t('Move-out report dated'), formatInstant(moveOut.createdAt, clock)],
      [t('Move-in reference'), moveIn.id],
      [t('Move-out reference'), moveOut.id],
    ],
    content: [
      renderSections(listComparisonSections(moveIn, moveOut), renderPair),
      renderRepairs(repairs, clock),
    ],
  });
}
