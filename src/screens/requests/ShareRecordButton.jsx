import { useState } from 'react';
import { Button, HeaderButton, Sheet, Text } from '../../components/ui';
import { useTenancy, useTenantStores } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useHomeClock } from '../../hooks/useClock';
import { useFocusSignal } from '../../hooks/useFocusSignal';
import { useParties } from '../../hooks/useParties';

function describeMissingPhotos(photoCount) {
  return photoCount === 1
    ? { title: '1 photo didn’t download', shareLabel: 'Share without 1 photo' }
    : { title: `${photoCount} photos didn’t download`, shareLabel: `Share without ${photoCount} photos` };
}

export function ShareRecordButton({ request }) {
  const { recordExports } = useTenantStores();
  const tenancyId = useTenancy().id;
  const clock = useHomeClock();
  const parties = useParties();
  const getFocusSignal = useFocusSignal();
  const [incompleteRecord, setIncompleteRecord] = useState(null);
  const closePrompt = () => setIncompleteRecord(null);

  const shareAction = useAction(async (acceptedRecord) => {
    const signal = getFocusSignal();
    closePrompt();
    const record = acceptedRecord ?? (await recordExports.readRequestRecord({ request, tenancyId, signal }));
    if (signal.aborted) return;
    if (record.missingPhotoCount > 0 && !acceptedRecord) setIncompleteRecord(record);
    else await recordExports.shareRequestRecord({ record, parties, clock, signal });
  });

  const missingPhotos = incompleteRecord && describeMissingPhotos(incompleteRecord.missingPhotoCount);
  return (
    <>
      <HeaderButton
        icon="share-outline"
        label={request.isQuestion ? 'Share question record' : 'Share repair record'}
        isBusy={shareAction.isPending}
        onPress={() => shareAction.run()}
      />
      {missingPhotos && (
        <Sheet isOpen title={missingPhotos.title} onClose={closePrompt}>
          <Text color="textSecondary">
            Check your connection and try again. If you share now, the record says where a photo is missing.
          </Text>
          <Button label="Try again" icon="refresh" onPress={() => shareAction.run()} />
          <Button
            label={missingPhotos.shareLabel}
            variant="outline"
            onPress={() => shareAction.run(incompleteRecord)}
          />
        </Sheet>
      )}
    </>
  );
}
