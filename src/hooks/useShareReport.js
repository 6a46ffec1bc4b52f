import { useTenantStores } from '../context/AppContext';
import { useHomeClock } from './useClock';
import { useRecordShare } from './useRecordShare';

/**
 * Shares a sent `report` as a PDF that `parties` head, with the times of the nearest HomeClockProvider.
 * Returns the result of `useRecordShare`, which the caller passes to a MissingPhotosSheet.
 */
export function useShareReport({ report, parties }) {
  const { recordExports } = useTenantStores();
  const clock = useHomeClock();
  return useRecordShare({
    readRecord: (signal) => recordExports.readReportRecord({ report, signal }),
    shareRecord: (record, signal) => recordExports.shareReportRecord({ record, parties, clock, signal }),
  });
}

/** Like `useShareReport`, for the comparison of `moveIn` with `moveOut`. */
export function useShareComparison({ moveIn, moveOut, parties }) {
  const { recordExports } = useTenantStores();
  const clock = useHomeClock();
  return useRecordShare({
    readRecord: (signal) => recordExports.readComparisonRecord({ moveIn, moveOut, signal }),
    shareRecord: (record, signal) => recordExports.shareComparisonRecord({ record, parties, clock, signal }),
  });
}
