import { t } from '../../../functions/domain/translation';
import { QueryPlaceholder, StaleBanner } from '../../components/QueryStates';
import { Banner, Button, EmptyView, Screen } from '../../components/ui';
import { useTenancy } from '../../context/AppContext';
import { useToday } from '../../hooks/useClock';
import { useInsurancePolicy } from '../../hooks/useInsurancePolicy';
import { useMarkRead } from '../../hooks/useUnread';
import { getCoverageNotice, getCoverageStatus, getInsuranceStatus } from '../../utils/insuranceStatus';
import { PolicyCard } from './PolicyCard';

function PolicyList({ policies, hasTenancyEnded }) {
  const today = useToday();
  const { current, renewal } = policies;
  if (!current) {
    return (
      <EmptyView
        icon="shield-checkmark-outline"
        title={t('No policy on file')}
        message={
          hasTenancyEnded
            ? t('This tenancy has ended, so a policy can’t be added to it.')
            : t('Add a PDF or a photo of your policy, and we’ll remind you before it expires.')
        }
      />
    );
  }
  return (
    <>
      <Banner {...getCoverageNotice(policies, today, hasTenancyEnded)} />
      <PolicyCard policy={current} status={getCoverageStatus(policies, today)} canEdit={!hasTenancyEnded} />
      {renewal && (
        <PolicyCard
          policy={renewal}
          status={getInsuranceStatus(renewal, today)}
          isRenewal
          canEdit={!hasTenancyEnded}
        />
      )}
    </>
  );
}

function AddPolicyButtons({ policies: { current, renewal }, navigation }) {
  const today = useToday();
  const openForm = (params) => navigation.navigate('PolicyForm', params);
  if (!current) return <Button label={t('Add policy')} icon="add" onPress={() => openForm()} />;
  const canRenew = !renewal && current.startDate <= today && current.expiryDate >= today;
  return (
    <>
      {canRenew && (
        <Button label={t('Add renewal')} icon="add" onPress={() => openForm({ isRenewal: true })} />
      )}
      <Button
        label={t('Replace policy')}
        icon="swap-horizontal"
        variant={canRenew ? 'plain' : 'primary'}
        onPress={() => openForm()}
      />
    </>
  );
}

export default function InsuranceScreen({ navigation }) {
  const result = useInsurancePolicy();
  const policies = result.data;
  const hasTenancyEnded = useTenancy().status !== 'active';
  useMarkRead(({ path }) => path === 'insurance');
  return (
    <Screen
      title={t('Renters insurance')}
      footer={
        policies && !hasTenancyEnded && <AddPolicyButtons policies={policies} navigation={navigation} />
      }
    >
      <StaleBanner result={result} />
      {policies ? (
        <PolicyList policies={policies} hasTenancyEnded={hasTenancyEnded} />
      ) : (
        <QueryPlaceholder results={[result]} shapes={['balance', 'row']} />
      )}
    </Screen>
  );
}
