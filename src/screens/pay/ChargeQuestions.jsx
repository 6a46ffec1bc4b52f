import { useNavigation } from '@react-navigation/native';
import { CLOSED_REQUEST_STATUSES } from '../../../functions/domain/requests';
import { t } from '../../../functions/domain/translation';
import { ListRow, RowGroup } from '../../components/ui';
import { useTenancy } from '../../context/AppContext';
import { useHomeClock, useNow } from '../../hooks/useClock';
import { useOpenRequests } from '../../hooks/useOpenRequests';
import { useQuery } from '../../hooks/useQuery';
import { useRequestState } from '../../hooks/useRequestState';
import { getChargeQuestionsQuery } from '../../services/queries';
import {
  describeRequestActivity,
  describeRequestIcon,
  formatChargeSubject,
} from '../../utils/requestPresentation';

/** Lists the open questions about `chargeId`, queued ones included, and the closed ones newest first. */
function useChargeQuestions(chargeId) {
  const query = getChargeQuestionsQuery(useTenancy().id, chargeId);
  const storedQuestions = useQuery(query, { allowsPartial: true }).data ?? [];
  const openRequests = useOpenRequests().data ?? [];
  return {
    openQuestions: openRequests.filter((request) => request.chargeId === chargeId),
    closedQuestions: storedQuestions
      .filter(({ status }) => CLOSED_REQUEST_STATUSES.includes(status))
      .sort((left, right) => right.updatedAt - left.updatedAt),
  };
}

function EarlierQuestionRow({ question, onPress }) {
  const now = useNow();
  const clock = useHomeClock();
  const badge = useRequestState(question);
  return (
    <ListRow
      {...describeRequestIcon(question)}
      title={t('Your earlier question')}
      subtitle={describeRequestActivity(question, now, clock)}
      badge={badge}
      onPress={onPress}
    />
  );
}

/** The first row opens the charge's open question if it has one, so that the tenant creates no duplicate. */
export function ChargeQuestions({ charge }) {
  const navigation = useNavigation();
  const { openQuestions, closedQuestions } = useChargeQuestions(charge.id);
  const [openQuestion, ...otherOpenQuestions] = openQuestions;
  const openQuestionState = useRequestState(openQuestion);
  const openThread = ({ id }) => navigation.navigate('RequestDetail', { requestId: id }, { pop: true });
  const openForm = () =>
    navigation.navigate('AskQuestion', { chargeId: charge.id, chargeSubject: formatChargeSubject(charge) });

  return (
    <RowGroup>
      <ListRow
        icon="chatbubble-ellipses-outline"
        title={t('Ask about this charge')}
        subtitle={openQuestion ? t('Continue your open question') : t('Send your manager a question')}
        badge={openQuestionState}
        onPress={() => (openQuestion ? openThread(openQuestion) : openForm())}
      />
      {[...otherOpenQuestions, ...closedQuestions].map((question) => (
        <EarlierQuestionRow key={question.id} question={question} onPress={() => openThread(question)} />
      ))}
    </RowGroup>
  );
}
