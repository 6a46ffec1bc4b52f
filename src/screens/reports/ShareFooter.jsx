import { Button } from '../../components/ui';

/** Takes the result of `useRecordShare`. */
export function ShareFooter({ startShare, isPending, missingPhotosSheet }) {
  return (
    <>
      <Button label="Share as PDF" icon="share-outline" isBusy={isPending} onPress={startShare} />
      {missingPhotosSheet}
    </>
  );
}
