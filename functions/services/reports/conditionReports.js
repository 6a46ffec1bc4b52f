import { listReportPhotos, validateReportSize } from '../../domain/conditionReports.js';
import { AppError } from '../../domain/errors.js';
import { isTenantPhotoUrl } from '../../domain/media.js';
import { consumeDailyLimit } from '../accounts/dailyLimits.js';
import { readDocument } from '../firestore.js';
import { readOwnTenancy } from '../homes/homes.js';

function requireOwnPhotos({ uid }, report) {
  const foreignPhoto = listReportPhotos(report).find(({ fileUrl }) => !isTenantPhotoUrl(fileUrl, uid));
  if (foreignPhoto) {
    throw new AppError(
      'invalid-input',
      `fileUrl of photo ${foreignPhoto.id} is not in the caller's photos area`,
    );
  }
}

/**
 * Stores a report with the server's time, once per `reportId`. A repeat succeeds and changes nothing.
 * An ended tenancy accepts both kinds, because a move-in report can be in the outbox when the tenancy ends.
 */
export async function createConditionReport(context, caller, { reportId, ...report }) {
  await readOwnTenancy(context, caller, report.tenancyId);
  const reference = context.firestore.doc(`conditionReports/${reportId}`);
  await context.firestore.runTransaction(async (transaction) => {
    const existingReport = await readDocument(reference, transaction);
    if (existingReport?.tenancyId === report.tenancyId) return;
    if (existingReport) throw new AppError('forbidden', `Report ${reportId} belongs to another tenancy`);
    validateReportSize(report);
    requireOwnPhotos(caller, report);
    await consumeDailyLimit(context, transaction, { uid: caller.uid, kind: 'reports', id: reportId });
    transaction.create(reference, { ...report, createdAt: context.getCurrentTime() });
  });
}
