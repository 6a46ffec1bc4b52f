import { AppError } from '../../functions/domain/errors';
import {
  findPolicy,
  getPolicyDocumentId,
  POLICY_FIELD_NAMES,
  splitPolicyRecord,
} from '../../functions/domain/insurance';
import { getInsurancePath } from '../../functions/domain/media';
import { isRefusal } from '../utils/errors';
import { getDocumentsQuery, getInsurancePolicyQuery } from './queries';

/** After a failure with an unknown outcome, resolves if `readIsApplied` finds the write on the server. */
async function verifyWrite(write, readIsApplied) {
  try {
    await write;
  } catch (error) {
    if (isRefusal(error)) throw error;
    const isApplied = await readIsApplied().catch((readError) => {
      throw new AppError('outcome-unknown', `${error.message}; verification failed: ${readError.message}`);
    });
    if (!isApplied) throw error;
  }
}

/** The insurance writes of one tenancy. Each is idempotent, and rereads the server when its response is lost. */
export function createPolicyWrites({ api, readHistory, userFiles, uid, tenancyId }) {
  async function hasStoredFields(documentId, fields) {
    const [record] = await readHistory(getInsurancePolicyQuery(tenancyId));
    const policy = findPolicy(splitPolicyRecord(record), documentId);
    return POLICY_FIELD_NAMES.every((name) => policy?.[name] === fields[name]);
  }

  async function isDocumentDeleted(documentId) {
    const documents = await readHistory(getDocumentsQuery(tenancyId, 'insurance'));
    return documents.every(({ id }) => id !== documentId);
  }

  return {
    /** Uploads `attachment` only after the server reports `file-missing`, so a repeat never overwrites its file. */
    async addPolicy(fields, attachment, onProgress) {
      const uploadId = attachment.id;
      const savePolicy = () =>
        verifyWrite(api.saveInsurancePolicy({ ...fields, tenancyId, uploadId }), () =>
          hasStoredFields(getPolicyDocumentId(uid, uploadId), fields),
        );
      try {
        await savePolicy();
      } catch (error) {
        if (error.code !== 'file-missing') throw error;
        await userFiles.uploadAttachment(attachment, getInsurancePath(uid, uploadId), onProgress);
        await savePolicy();
      }
    },

    editPolicy: (documentId, fields) =>
      verifyWrite(api.editInsurancePolicy({ ...fields, tenancyId, documentId }), () =>
        hasStoredFields(documentId, fields),
      ),

    removePolicy: (documentId) =>
      verifyWrite(api.removeInsurancePolicy({ tenancyId, documentId }), () => isDocumentDeleted(documentId)),
  };
}
