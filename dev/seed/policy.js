import { randomUUID } from 'node:crypto';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { addCalendarDays, toCalendarDate } from '../../functions/domain/calendarDate.js';
import { getInsurancePath } from '../../functions/domain/media.js';
import { createPolicyPdf } from './pdfs.js';

export async function seedPolicy(manager, tenant, { daysLeft, policyNumber = 'HM-204817' }) {
  const uploadId = randomUUID();
  const expiryDate = addCalendarDays(toCalendarDate(manager.getCurrentTime()), daysLeft);
  const startDate = addCalendarDays(expiryDate, -364);
  await manager.mediaStore.upload({ bytes: await createPolicyPdf() }, getInsurancePath(tenant.uid, uploadId));
  await manager.callFunction(tenant, 'saveInsurancePolicy', {
    tenancyId: tenant.tenancyId,
    uploadId,
    insurer: 'Harbor Mutual',
    policyNumber,
    startDate,
    expiryDate,
  });
  await manager.updateRecord(`documents/insurance-${tenant.uid}-${uploadId}`, {
    createdAt: min([parseISO(startDate), manager.getCurrentTime()]),
  });
}
