import { Button, Row } from '../../components/ui';
import { useTenantStores } from '../../context/AppContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useDelivery } from '../../hooks/useOutbox';
import { Bubble } from './Bubble';
import { QueuedPhoto } from './QueuedPhoto';
import { useUploadProblem } from './useUploadProblem';

const DISCARD_PROMPT = {
  title: 'Discard this message?',
  message: 'Your manager hasn’t seen it.',
  confirmLabel: 'Discard message',
  cancelLabel: 'Keep it',
};

export function QueuedMessage({ record }) {
  const { outbox } = useTenantStores();
  const askConfirmation = useConfirm();
  const { isSending, detail } = useDelivery(record.id);
  const uploadProblem = useUploadProblem(record.attachments);
  const [attachment] = record.attachments;
  return (
    <Bubble
      isOwn
      body={record.fields.body}
      caption={isSending ? 'Sending…' : `Not sent yet · ${uploadProblem ?? detail}`}
    >
      {attachment && (
        <QueuedPhoto
          itemId={record.id}
          requestId={record.requestId}
          attachment={attachment}
          name="message photo"
        />
      )}
      {!isSending && (
        <Row gap="xl">
          <Button
            label="Retry"
            aria-label="Retry message"
            variant="plain"
            onPress={() => outbox.retryQueue(record.requestId)}
          />
          <Button
            label="Discard"
            aria-label="Discard this message"
            variant="plainDanger"
            onPress={async () => (await askConfirmation(DISCARD_PROMPT)) && outbox.discardItem(record.id)}
          />
        </Row>
      )}
    </Bubble>
  );
}
