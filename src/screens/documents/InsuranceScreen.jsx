import { formatFullDate } from '../../../functions/domain/calendarDate';
import { DetailRow } from '../../components/DetailRow';
import { QueryPlaceholder, StaleBanner } from '../../components/QueryStates';
import { Banner, Button, EmptyView, ListRow, RowGroup, Screen } from '../../components/ui';
import { useApi, useTenancy } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useConfirm } from '../../hooks/useConfirm';
import { useInsurancePolicy } from '../../hooks/useInsurancePolicy';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMarkRead } from '../../hooks/useUnread';
import { showToast } from '../../services/toasts';
import { getInsuranceStatus } from '../../utils/insuranceStatus';

const REMOVE_PROMPT = {
  title: 'Remove this policy?',
  message: 'Its file is deleted and its reminders stop. This doesn’t cancel your insurance.',
  confirmLabel: 'Yes, remove it',
  cancelLabel: 'Keep it',
};

function PolicyDetails({ policy, navigation }) {
  const api = useApi();
  const askConfirmation = useConfirm();
  const isOffline = useIsOffline();
  const status = getInsuranceStatus(policy, useToday());
  const { id: tenancyId, documentId } = policy;

  const removeAction = useAction(async () => {
    if (!(await askConfirmation(REMOVE_PROMPT))) return;
    await api.removeInsurancePolicy({ tenancyId, documentId });
    showToast('Policy removed');
  });

  return (
    <>
      <RowGroup>
        <ListRow
          icon="shield-checkmark-outline"
          tone={status.tone}
          title={policy.insurer}
          subtitle="Your policy on file"
          badge={status}
        />
        <DetailRow term="Policy number" value={policy.policyNumber} />
        {policy.startDate && <DetailRow term="Start date" value={formatFullDate(policy.startDate)} />}
        {policy.expiryDate && <DetailRow term="Expiry date" value={formatFullDate(policy.expiryDate)} />}
      </RowGroup>
      {documentId && (
        <RowGroup>
          <ListRow
            icon="document-text-outline"
            tone="info"
            title="Policy file"
            subtitle="View or share"
            onPress={() => navigation.navigate('DocumentViewer', { documentId })}
          />
        </RowGroup>
      )}
      {status.tone === 'danger' ? (
        <Banner
          tone="danger"
          icon="warning-outline"
          message="This policy has ended. Add your new one once you’ve renewed."
        />
      ) : (
        <Banner
          tone="accent"
          icon="notifications-outline"
          message="We remind you 30 days and 7 days before it expires."
        />
      )}
      <Button
        label="Remove policy"
        variant="plainDanger"
        isDisabled={isOffline}
        isBusy={removeAction.isPending}
        onPress={removeAction.run}
      />
    </>
  );
}

export default function InsuranceScreen({ navigation }) {
  const result = useInsurancePolicy();
  const policy = result.data;
  const canEdit = useTenancy().status === 'active' && policy !== undefined;
  useMarkRead(({ path }) => path === 'insurance');
  return (
    <Screen
      title="Renters insurance"
      footer={
        canEdit && (
          <Button
            label={policy ? 'Replace policy' : 'Add policy'}
            icon={policy ? 'swap-horizontal' : 'add'}
            onPress={() => navigation.navigate('PolicyForm')}
          />
        )
      }
    >
      <StaleBanner result={result} />
      {policy === undefined && <QueryPlaceholder results={[result]} shapes={['balance', 'row']} />}
      {policy === null && (
        <EmptyView
          icon="shield-checkmark-outline"
          title="No policy on file"
          message="Add a PDF or a photo of your policy, and we’ll remind you before it expires."
        />
      )}
      {policy && <PolicyDetails policy={policy} navigation={navigation} />}
    </Screen>
  );
}
