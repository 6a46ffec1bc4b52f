import { useNavigation } from '@react-navigation/native';
import { Banner, Button, Card, Row, RowContent } from '../../components/ui';
import { useTenantStores } from '../../context/AppContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useDelivery } from '../../hooks/useOutbox';
import { useLandlordContact } from '../../hooks/useProperty';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { findEmergencyPhoneNumber } from '../../utils/contactLinks';
import { useUploadProblem } from './useUploadProblem';

const DISCARD_PROMPT = {
  title: 'Discard this request?',
  message: 'Your manager hasn’t seen it. It will be removed from this phone.',
  confirmLabel: 'Discard request',
  cancelLabel: 'Keep it',
};

function UrgentCallBanner() {
  const navigation = useNavigation();
  const { callPhone } = useOpenUrl();
  const phone = findEmergencyPhoneNumber(useLandlordContact().data);
  return (
    <Banner
      tone="danger"
      icon="call-outline"
      title="This urgent request hasn’t reached your manager"
      actionLabel={phone ? `Call ${phone.label}` : 'Get emergency help'}
      onPress={() => (phone ? callPhone(phone) : navigation.navigate('Emergency'))}
    />
  );
}

export function QueuedRequestCard({ request }) {
  const { closeScreen } = useScreenNavigation();
  const { outbox } = useTenantStores();
  const askConfirmation = useConfirm();
  const { detail, needsAttention, isSending } = useDelivery(request.id);
  const uploadProblem = useUploadProblem(request.attachments);

  async function discardRequest() {
    if (!(await askConfirmation(DISCARD_PROMPT))) return;
    closeScreen();
    await outbox.discardItem(request.id);
  }

  return (
    <Card>
      <RowContent
        icon="cloud-upload-outline"
        tone={needsAttention ? 'danger' : 'neutral'}
        title="Not sent yet"
        subtitle={`${uploadProblem ?? detail}. It’s saved on this phone.`}
      />
      {request.isUrgent && <UrgentCallBanner />}
      <Row isWrapping>
        <Button
          label="Try again"
          variant="outline"
          isBusy={isSending}
          onPress={() => outbox.retryQueue(request.id)}
          style={{ flexGrow: 1 }}
        />
        <Button label="Discard" variant="outline" onPress={discardRequest} style={{ flexGrow: 1 }} />
      </Row>
    </Card>
  );
}
