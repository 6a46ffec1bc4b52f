import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppStores, useTenancy } from '../context/AppContext';
import { getDocumentQuery } from '../services/queries';
import { useDocument } from './useQuery';

/** Watches the record that a screen shows. A URL names no home, so another home's record reopens the screen there. */
export function useHomeRecord(collectionName, documentId, options) {
  const { openLink } = useAppStores();
  const { name, params } = useRoute();
  const screenTenancyId = useTenancy().id;
  const result = useDocument(getDocumentQuery(collectionName, documentId), options);
  const tenancyId = result.data?.tenancyId ?? screenTenancyId;
  const isInOtherHome = tenancyId !== screenTenancyId;

  useEffect(() => {
    if (isInOtherHome) openLink({ tenancyId, route: { name, params } });
  }, [isInOtherHome, openLink, tenancyId, name, params]);

  return isInOtherHome ? { ...result, data: undefined } : result;
}
