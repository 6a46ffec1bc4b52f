import { t } from '../../../functions/domain/translation';
import { Button, Row } from '../../components/ui';
import { useTenantStores } from '../../context/AppContext';
import { useDiscardItem } from '../../hooks/useDiscardItem';
import { useDelivery } from '../../hooks/useOutbox';
import { Bubble } from './Bubble';
import { QueuedPhoto } from './QueuedPhoto';

const getDiscardPrompt = () => ({ title: t('Discard this message?'), confirmLabel: t('Discard message') });

export function QueuedMessage({ record }) {
  const { outbox } = useTenantStores();
  const { isSending, label, detail } = useDelivery(record.id);
  const discardAction = useDiscardItem(record.id, { prompt: getDiscardPrompt() });
  const [attachment] = record.attachments;
  // A write normally ends within a second, but an upload can take minutes.
  const hasActions = !isSending || Boolean(attachment) || discardAction.isPending;
  return (
    <Bubble isOwn body={record.fields.body} caption={isSending ? t('Sending…') : `${label} · ${detail}`}>
      {attachment && <QueuedPhoto itemId={record.id} requestId={record.requestId} attachment={attachment} />}
      {hasActions && (
        <Row gap="xl">
          {!isSending && (
            <Button
              label={t('Retry')}
              aria-label={t('Retry message')}
              variant="plain"
              onPress={() => outbox.retryQueue(record.requestId)}
            />
          )}
          <Button
            label={t('Discard')}
            aria-label={t('Discard this message')}
            variant="plainDanger"
            isBusy={discardAction.isPending}
            onPress={discardAction.run}
          />
        </Row>
      )}
    </Bubble>
  );
}
