import { useState } from 'react';
import { Button, Sheet, Text } from '../components/ui';
import { useAction } from './useAction';
import { useFocusSignal } from './useFocusSignal';

function describeMissingPhotos(photoCount) {
  return photoCount === 1
    ? { title: '1 photo didn’t download', shareLabel: 'Share without 1 photo' }
    : { title: `${photoCount} photos didn’t download`, shareLabel: `Share without ${photoCount} photos` };
}

/**
 * Shares a record that has photos, and asks first if its `missingPhotoCount` is above 0. `readRecord(signal)`
 * resolves to the record that `shareRecord(record, signal)` receives. The caller renders `missingPhotosSheet`.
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
  const startShare = () => shareAction.run();

  const missingPhotos = incompleteRecord && describeMissingPhotos(incompleteRecord.missingPhotoCount);
  const missingPhotosSheet = missingPhotos && (
    <Sheet isOpen title={missingPhotos.title} onClose={closePrompt}>
      <Text color="textSecondary">
        Check your connection and try again. If you share now, the record says where a photo is missing.
      </Text>
      <Button label="Try again" icon="refresh" onPress={startShare} />
      <Button
        label={missingPhotos.shareLabel}
        variant="outline"
        onPress={() => shareAction.run(incompleteRecord)}
      />
    </Sheet>
  );
  return { startShare, isPending: shareAction.isPending, missingPhotosSheet };
}
