import { useMemo, useState } from 'react';
import { useTenancy, useTenantStores } from '../../context/AppContext';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useBalance } from '../../hooks/useBalance';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useQuery } from '../../hooks/useQuery';
import { getNotificationsQuery, getPaymentsQuery } from '../../services/queries';

/**
 * Reads all of the home's charges and payments, and reads them again when the live balance, a recent payment or
 * the connection changes. `history` keeps the last result while a later read runs or fails.
 */
export function useRentHistory() {
  const { uid, recordExports, reportError } = useTenantStores();
  const tenancyId = useTenancy().id;
  const isOffline = useIsOffline();
  const charges = useBalance().data?.charges;
  const payments = useQuery(getPaymentsQuery(tenancyId)).data;
  // A settled charge is in no live query, but each change to it sends a notification.
  const notificationId = useQuery(getNotificationsQuery(uid)).data?.[0]?.id;
  const revision = useMemo(
    () => JSON.stringify([charges, payments, notificationId, isOffline]),
    [charges, payments, notificationId, isOffline],
  );

  const { value, error, reload } = useAsyncValue(revision, async () => {
    if (isOffline) return undefined;
    try {
      return await recordExports.readRentHistory(tenancyId);
    } catch (readError) {
      reportError(readError);
      throw readError;
    }
  });
  const [history, setHistory] = useState(value);
  if (value && value !== history) setHistory(value);
  return { history, error, reload };
}
