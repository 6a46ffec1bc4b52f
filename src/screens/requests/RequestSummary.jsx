import { t } from '../../../functions/domain/translation';
import { NotificationBanner } from '../../components/NotificationBanner';
import { StaleBanner } from '../../components/QueryStates';
import { ChargeLink } from './ChargeLink';
import { QuestionCard } from './QuestionCard';
import { QueuedRequestCard } from './QueuedRequestCard';
import { RepairHistory } from './RepairHistory';
import { StatusCard } from './StatusCard';

/** The cards above a request's messages. `result` is the request's query result. */
export function RequestSummary({ request, result }) {
  const StoredRequestCard = request.isQuestion ? QuestionCard : StatusCard;
  return (
    <>
      {!request.isQueued && <StaleBanner result={result} />}
      {request.isQueued ? <QueuedRequestCard request={request} /> : <StoredRequestCard request={request} />}
      {request.chargeId && <ChargeLink chargeId={request.chargeId} />}
      {!request.isQuestion && <RepairHistory request={request} />}
      {request.status === 'reported' && (
        <NotificationBanner
          reason={
            request.isQuestion
              ? t('Know the moment your manager replies.')
              : t('Know the moment your manager replies or books a visit.')
          }
        />
      )}
    </>
  );
}
