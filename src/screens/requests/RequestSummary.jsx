import { NotificationBanner } from '../../components/NotificationBanner';
import { StaleBanner } from '../../components/QueryStates';
import { DescriptionCard } from './DescriptionCard';
import { QueuedRequestCard } from './QueuedRequestCard';
import { RepairHistory } from './RepairHistory';
import { StatusCard } from './StatusCard';

/** The cards above a request's messages. `result` is the request's query result. */
export function RequestSummary({ request, result }) {
  return (
    <>
      {!request.isQueued && <StaleBanner result={result} />}
      {request.isQueued ? <QueuedRequestCard request={request} /> : <StatusCard request={request} />}
      {!request.isQuestion && <RepairHistory request={request} />}
      <DescriptionCard request={request} />
      {request.status === 'reported' && (
        <NotificationBanner reason="Know the moment your manager replies or books a visit." />
      )}
    </>
  );
}
