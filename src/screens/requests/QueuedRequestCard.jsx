import { useNavigation } from '@react-navigation/native';
import { t } from '../../../functions/domain/translation';
import { Banner, Button, Card, Row, RowContent } from '../../components/ui';
import { useTenantStores } from '../../context/AppContext';
import { useDiscardItem } from '../../hooks/useDiscardItem';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useDelivery } from '../../hooks/useOutbox';
import { useLandlordContact } from '../../hooks/useProperty';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { findEmergencyPhoneNumber } from '../../utils/contactLinks';

const getRequestPrompt = () => ({ title: t('Discard this request?'), confirmLabel: t('Discard request') });
const getQuestionPrompt = () => ({ title: t('Discard this question?'), confirmLabel: t('Discard question') });

function UrgentCallBanner() {
  const navigation = useNavigation();
  const { callPhone } = useOpenUrl();
  const phone = findEmergencyPhoneNumber(useLandlordContact().data);
  return (
    <Banner
      tone="danger"
      icon="call-outline"
      title={t('This urgent request hasn’t reached your manager')}
      actionLabel={phone ? t('Call {{phone}}', { phone: phone.label }) : t('Get emergency help')}
      onPress={() => (phone ? callPhone(phone) : navigation.navigate('Emergency'))}
    />
  );
}

export function QueuedRequestCard({ request }) {
  const { closeScreen } = useScreenNavigation();
  const { outbox } = useTenantStores();
  const { label, detail, needsAttention, isSending } = useDelivery(request.id);
  const discardAction = useDiscardItem(request.id, {
    prompt: request.isQuestion ? getQuestionPrompt() : getRequestPrompt(),
    onRemoved: closeScreen,
  });

  return (
    <Card>
      <RowContent
        icon="cloud-upload-outline"
        tone={needsAttention ? 'danger' : 'neutral'}
        title={label}
        subtitle={`${detail}. ${t('It’s saved on this phone.')}`}
      />
      {request.isUrgent && <UrgentCallBanner />}
      <Row isWrapping>
        <Button
          label={t('Try again')}
          variant="outline"
          isBusy={isSending}
          onPress={() => outbox.retryQueue(request.id)}
          style={{ flexGrow: 1 }}
        />
        <Button
          label={t('Discard')}
          variant="outline"
          isBusy={discardAction.isPending}
          onPress={discardAction.run}
          style={{ flexGrow: 1 }}
        />
      </Row>
    </Card>
  );
}
