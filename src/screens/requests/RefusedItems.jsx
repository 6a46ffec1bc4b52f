import { useStore } from 'zustand';
import { t } from '../../../functions/domain/translation';
import { Button, Card, Row, RowContent, Text } from '../../components/ui';
import { useServices, useTenancy, useTenantStores } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useDiscardItem } from '../../hooks/useDiscardItem';
import { useTenancies } from '../../hooks/useHomes';
import { useDelivery } from '../../hooks/useOutbox';
import { showToast } from '../../services/toasts';
import { OUTBOX_KINDS } from '../../stores/outbox/outboxKinds';
import { listRefusedQueues } from '../../stores/outbox/outboxSelectors';

const getDiscardPrompt = () => ({ title: t('Discard what you wrote?'), confirmLabel: t('Discard it') });
const BUTTON_STYLE = { flexGrow: 1 };

function RefusedQueueCard({ items }) {
  const { sharing } = useServices();
  const [{ id: headId }] = items;
  const { label, detail } = useDelivery(headId);
  const text = items
    .map((item) => OUTBOX_KINDS[item.kind].getText(item))
    .filter(Boolean)
    .join('\n\n');
  const photoCount = items.flatMap(({ attachments }) => attachments).length;
  const discardAction = useDiscardItem(headId, { prompt: getDiscardPrompt(), includesQueue: true });
  const copyAction = useAction(async () => {
    await sharing.copyText(text);
    showToast(t('Text copied'));
  });
  return (
    <Card>
      <RowContent icon="alert-circle-outline" tone="danger" title={label} />
      <Text tone="danger">{detail}</Text>
      {text ? <Text selectable>{text}</Text> : null}
      {photoCount > 0 && <Text variant="secondary">{t('{{count}} photos', { count: photoCount })}</Text>}
      <Row isWrapping>
        {text ? (
          <Button label={t('Copy text')} variant="outline" onPress={copyAction.run} style={BUTTON_STYLE} />
        ) : null}
        <Button
          label={t('Discard')}
          aria-label={t('Discard what wasn’t sent')}
          variant="outline"
          isBusy={discardAction.isPending}
          onPress={discardAction.run}
          style={BUTTON_STYLE}
        />
      </Row>
    </Card>
  );
}

/** Lists the outbox queues that the server refused: those of this home, and of a home that the tenant has lost. */
export function RefusedItems() {
  const items = useStore(useTenantStores().outbox, (state) => state.items);
  const tenancyId = useTenancy().id;
  const otherTenancies = (useTenancies().data ?? []).filter(({ id }) => id !== tenancyId);
  return listRefusedQueues(items)
    .filter(([head]) => !otherTenancies.some(({ id }) => id === head.tenancyId))
    .map((queue) => <RefusedQueueCard key={queue[0].id} items={queue} />);
}
