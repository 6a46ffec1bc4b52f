import { listReportPhotos } from '../../functions/domain/conditionReports';
import { t } from '../../functions/domain/translation';
import { renderConditionReport, renderReportComparison } from '../printing/conditionReport';
import { renderRentStatement } from '../printing/rentStatement';
import { renderQuestionRecord, renderRepairRecord } from '../printing/repairRecord';
import { listRepairChain } from '../utils/repairChain';
import { listRepairs } from '../utils/reportComparison';
import { getReportTitle } from '../utils/sentReportPresentation';
import { DEFAULT_PERIOD_VALUE } from '../utils/statementPeriods';
import { createPhotoEmbedder } from './printPhotos';
import { getAllChargesQuery, getAllRequestsQuery, getMessagesQuery, getPaymentsQuery } from './queries';

const listPhotoUrls = ({ photos, messages }) => [
  ...photos.map((photo) => photo.fileUrl),
  ...messages.map((message) => message.photoUrl).filter(Boolean),
];

const listReportPhotoUrls = (report) => listReportPhotos(report).map((photo) => photo.fileUrl);

function getStatementFileTitle({ value, label, period }) {
  if (!period) return t('Rent statement - whole tenancy');
  if (value === DEFAULT_PERIOD_VALUE) return t('Rent statement - past 12 months');
  return t('Rent statement - {{year}}', { year: label });
}

/**
 * Builds the tenant's records from the full history on the server, and shares them as PDF. Nothing is shared
 * after a call's `signal` has aborted.
 */
export function createRecordExports({ readHistory, getCurrentTime }, userFiles, reportError) {
  const embedPhotos = createPhotoEmbedder(userFiles, reportError);

  async function attachMessages(request) {
    return { ...request, messages: (await readHistory(getMessagesQuery(request.id))).reverse() };
  }

  return {
    /** Resolves to `{ chain, photoDataUris, missingPhotoCount }`. Each request of `chain` has its `messages`. */
    async readRequestRecord({ request, tenancyId, signal }) {
      const requests = await readHistory(getAllRequestsQuery(tenancyId));
      const chain = await Promise.all(listRepairChain(request, requests).map(attachMessages));
      return { chain, ...(await embedPhotos(chain.flatMap(listPhotoUrls), { signal })) };
    },

    shareRequestRecord({ record, parties, clock, signal }) {
      const [{ isQuestion, title }] = record.chain;
      const renderRecord = isQuestion ? renderQuestionRecord : renderRepairRecord;
      return userFiles.shareHtmlAsPdf({
        html: renderRecord({ ...record, parties, clock, now: getCurrentTime() }),
        title: isQuestion
          ? t('Question record - {{title}}', { title })
          : t('Repair record - {{title}}', { title }),
        signal,
      });
    },

    async readReportRecord({ report, signal }) {
      return { report, ...(await embedPhotos(listReportPhotoUrls(report), { signal })) };
    },

    shareReportRecord({ record, parties, clock, signal }) {
      const { kind, createdAt } = record.report;
      return userFiles.shareHtmlAsPdf({
        html: renderConditionReport({ ...record, parties, clock, now: getCurrentTime() }),
        title: `${getReportTitle(kind)} - ${clock.getDate(createdAt)}`,
        signal,
      });
    },

    /** The photos of both reports share one page's size limit. */
    async readComparisonRecord({ moveIn, moveOut, signal }) {
      const repairs = listRepairs(await readHistory(getAllRequestsQuery(moveIn.tenancyId)));
      const fileUrls = [moveIn, moveOut].flatMap(listReportPhotoUrls);
      return { moveIn, moveOut, repairs, ...(await embedPhotos(fileUrls, { signal })) };
    },

    shareComparisonRecord({ record, parties, clock, signal }) {
      return userFiles.shareHtmlAsPdf({
        html: renderReportComparison({ ...record, parties, clock, now: getCurrentTime() }),
        title: t('Move-in and move-out - {{date}}', { date: clock.getDate(record.moveOut.createdAt) }),
        signal,
      });
    },

    async readRentHistory(tenancyId) {
      const [charges, payments] = await Promise.all([
        readHistory(getAllChargesQuery(tenancyId)),
        readHistory(getPaymentsQuery(tenancyId)),
      ]);
      return { charges, payments };
    },

    shareRentStatement(statement, signal) {
      const title = getStatementFileTitle(statement.periodOption);
      return userFiles.shareHtmlAsPdf({ html: renderRentStatement(statement), title, signal });
    },
  };
}
