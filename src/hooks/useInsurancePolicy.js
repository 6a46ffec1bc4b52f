import { useMemo } from 'react';
import { promoteRenewal, splitPolicyRecord } from '../../functions/domain/insurance';
import { useTenancy } from '../context/AppContext';
import { getInsurancePolicyQuery } from '../services/queries';
import { useToday } from './useClock';
import { useOptionalRecord } from './useOptionalRecord';

const usePolicyRecord = () => useOptionalRecord(getInsurancePolicyQuery(useTenancy().id));

/** `data` is `{ current, renewal }` as of the home's date, whether or not the server has promoted the renewal. */
export function useInsurancePolicy() {
  const result = usePolicyRecord();
  const today = useToday();
  if (result.data === undefined) return result;
  return { ...result, data: promoteRenewal(splitPolicyRecord(result.data), today) };
}

/** Returns the id of the document that a started renewal replaced and the server has yet to archive, or null. */
export function useSupersededDocumentId() {
  const record = usePolicyRecord().data;
  const today = useToday();
  return record?.renewal?.startDate <= today ? record.documentId : null;
}

/** Returns `documents` with `isArchived` set on the one that `useSupersededDocumentId` names. */
export function useArchiveState(documents) {
  const supersededId = useSupersededDocumentId();
  return useMemo(
    () =>
      documents?.map((document) =>
        document.id === supersededId ? { ...document, isArchived: true } : document,
      ),
    [documents, supersededId],
  );
}
