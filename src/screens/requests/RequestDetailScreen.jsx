import { useState } from 'react';
import { t } from '../../../functions/domain/translation';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { ScreenFrame } from '../../components/ui';
import { useHomeRecord } from '../../hooks/useHomeRecord';
import { useOutboxItems } from '../../hooks/useOutbox';
import { useRequestState } from '../../hooks/useRequestState';
import { useMarkRead } from '../../hooks/useUnread';
import { isRefusal } from '../../utils/errors';
import { toQueuedRequest } from '../../utils/requestPresentation';
import { Composer } from './Composer';
import { RequestSummary } from './RequestSummary';
import { ShareRecordButton } from './ShareRecordButton';
import { Thread } from './Thread';

// Each message changes these, and the screen shows neither.
const ACTIVITY_FIELDS = ['lastMessage', 'updatedAt'];

/** Keeps the last queued version on screen between the outbox's removal of it and its first snapshot. */
function useQueuedRequest(item, hasLoaded) {
  const [lastItem, setLastItem] = useState(item);
  if (item && item !== lastItem) setLastItem(item);
  if (!item && hasLoaded && lastItem) setLastItem(undefined);
  return lastItem && toQueuedRequest(lastItem);
}

export default function RequestDetailScreen({ route }) {
  const { requestId } = route.params;
  const [outboxItem] = useOutboxItems(({ id }) => id === requestId);
  const result = useHomeRecord('maintenanceRequests', requestId, {
    isWatched: !outboxItem,
    ignoredFields: ACTIVITY_FIELDS,
  });
  const queuedRequest = useQueuedRequest(outboxItem, Boolean(result.data));
  const request = result.data ?? queuedRequest;
  const requestState = useRequestState(request);
  // A deleted request has no thread that could mark its rows.
  useMarkRead(({ path }) => path === `requests/${requestId}`, {
    isEnabled: result.data === null || isRefusal(result.error),
  });

  if (!request) {
    return (
      <RecordPlaceholder
        result={result}
        title={t('Request')}
        recordKind="request"
        shapes={['row', 'balance', 'bubble']}
      />
    );
  }
  return (
    <ScreenFrame
      title={request.title}
      subtitle={requestState.label}
      action={!request.isQueued && <ShareRecordButton request={request} />}
      footer={<Composer requestId={requestId} />}
    >
      <Thread request={request} summary={<RequestSummary request={request} result={result} />} />
    </ScreenFrame>
  );
}
