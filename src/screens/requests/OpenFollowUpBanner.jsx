import { t } from '../../../functions/domain/translation';
import { Banner } from '../../components/ui';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { findOpenRequest } from '../../utils/repairChain';
import { useRepairChain } from './useRepairChain';

/** Names a follow-up that arrived from another phone while the form was open. */
export function OpenFollowUpBanner({ previousRequest }) {
  const { replaceScreen } = useScreenNavigation();
  const { chain } = useRepairChain(previousRequest);
  const openRequest = findOpenRequest(chain.filter(({ isQueued }) => !isQueued));
  if (!openRequest) return null;
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      message={t('This repair already has an open request.')}
      actionLabel={t('Open it')}
      onPress={() => replaceScreen('RequestDetail', { requestId: openRequest.id })}
    />
  );
}
