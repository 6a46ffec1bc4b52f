import { useState } from 'react';
import { useAction } from './useAction';
import { useFocusSignal } from './useFocusSignal';

/**
 * Shares a record that has photos, and asks first if its `missingPhotoCount` is above 0. `readRecord(signal)`
 * resolves to the record that `shareRecord(record, signal)` receives. The caller passes the result to a
 * MissingPhotosSheet.
 */
export function useRecordShare({ readRecord, shareRecord }) {
  const getFocusSignal = useFocusSignal();
  const [incompleteRecord, setIncompleteRecord] = useState(null);
  const closePrompt = () => setIncompleteRecord(null);

  const shareAction = useAction(async (acceptedRecord) => {
    const signal = getFocusSignal();
    closePrompt();
    const record = acceptedRecord ?? (await readRecord(signal));
    if (signal.aborted) return;
    if (record.missingPhotoCount > 0 && !acceptedRecord) setIncompleteRecord(record);
    else await shareRecord(record, signal);
  });

  return {
    isPending: shareAction.isPending,
    missingPhotoCount: incompleteRecord?.missingPhotoCount ?? 0,
    startShare: () => shareAction.run(),
    shareIncompleteRecord: () => shareAction.run(incompleteRecord),
    closePrompt,
  };
}
