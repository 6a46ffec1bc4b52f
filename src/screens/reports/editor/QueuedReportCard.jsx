import { useStore } from 'zustand';
import { t } from '../../../../functions/domain/translation';
import { Button, Card, ProgressBar, Row, RowContent, Text } from '../../../components/ui';
import { useTenantStores } from '../../../context/AppContext';
import { useDiscardItem } from '../../../hooks/useDiscardItem';
import { useDelivery } from '../../../hooks/useOutbox';
import { isUploaded } from '../../../stores/outbox/outboxItems';
import { describeUploads, formatReportText } from '../../../utils/reportDraftPresentation';
import { QueuedPhoto } from '../../requests/QueuedPhoto';

const BUTTON_STYLE = { flexGrow: 1 };

function FailedPhotos({ item }) {
  const uploads = useStore(useTenantStores().outbox, (state) => state.uploads);
  const photos = item.attachments.filter(({ id }) => uploads[id]?.errorCode);
  if (photos.length === 0) return null;
  return (
    <Row gap="sm" isWrapping>
      {photos.map((photo, index) => (
        <QueuedPhoto
          key={photo.id}
          itemId={item.id}
          requestId={item.id}
          attachment={photo}
          number={index + 1}
        />
      ))}
    </Row>
  );
}

/** The delivery of a report in the outbox, and its text. */
export function QueuedReportCard({ item, onDiscarded }) {
  const { outbox } = useTenantStores();
  const { label, detail, needsAttention, isSending } = useDelivery(item.id);
  const discardAction = useDiscardItem(item.id, {
    prompt: { title: t('Discard this report?'), confirmLabel: t('Discard report') },
    onRemoved: onDiscarded,
  });
  const photoCount = item.attachments.length;
  const uploadedCount = item.attachments.filter(isUploaded).length;
  return (
    <>
      <Card>
        <RowContent
          icon="cloud-upload-outline"
          tone={needsAttention ? 'danger' : 'neutral'}
          title={label}
          subtitle={detail}
        />
        {photoCount > 0 && (
          <>
            <ProgressBar label={t('Uploading photos')} fraction={uploadedCount / photoCount} />
            <Text variant="secondary">{describeUploads(uploadedCount, photoCount)}</Text>
          </>
        )}
        <Text>{t('Your report is saved on this phone. It gets its date when it arrives.')}</Text>
        <Row isWrapping>
          <Button
            label={t('Retry')}
            variant="outline"
            isBusy={isSending}
            onPress={() => outbox.retryQueue(item.id)}
            style={BUTTON_STYLE}
          />
          <Button
            label={t('Discard')}
            variant="outline"
            isBusy={discardAction.isPending}
            onPress={discardAction.run}
            style={BUTTON_STYLE}
          />
        </Row>
        <FailedPhotos item={item} />
      </Card>
      <Card>
        <Text selectable>{formatReportText(item.fields)}</Text>
      </Card>
    </>
  );
}
