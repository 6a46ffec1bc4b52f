import { useNavigation } from '@react-navigation/native';
import { t } from '../../functions/domain/translation';
import { useTenancy } from '../context/AppContext';
import { useToday } from '../hooks/useClock';
import { useInsurancePolicy } from '../hooks/useInsurancePolicy';
import { getCoverageStatus } from '../utils/insuranceStatus';
import { ListRow, RowGroup } from './ui';
import { withLanguageUpdates } from './withLanguageUpdates';

export const InsuranceRow = withLanguageUpdates(function InsuranceRow() {
  const navigation = useNavigation();
  const hasEnded = useTenancy().status === 'ended';
  const policies = useInsurancePolicy().data;
  const today = useToday();
  if (!policies || (!policies.current && hasEnded)) return null;
  const status = getCoverageStatus(policies, today);
  return (
    <RowGroup>
      <ListRow
        icon="shield-checkmark-outline"
        title={t('Renters insurance')}
        subtitle={status.detail}
        badge={status}
        onPress={() => navigation.navigate('Insurance')}
      />
    </RowGroup>
  );
});
