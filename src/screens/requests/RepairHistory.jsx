import { useNavigation } from '@react-navigation/native';
import { formatFullDate } from '../../../functions/domain/calendarDate';
import { t } from '../../../functions/domain/translation';
import { Banner, Button, ListRow, RowGroup, SectionHeading, Text } from '../../components/ui';
import { useTenancy, useTenantStores } from '../../context/AppContext';
import { useHomeClock } from '../../hooks/useClock';
import { useRequestState } from '../../hooks/useRequestState';
import { showToast } from '../../services/toasts';
import { findOpenRequest, getChainLabel } from '../../utils/repairChain';
import { useRepairChain } from './useRepairChain';

function ChainRow({ chain, request }) {
  const navigation = useNavigation();
  const clock = useHomeClock();
  const badge = useRequestState(request);
  return (
    <ListRow
      title={getChainLabel(chain, request)}
      subtitle={formatFullDate(clock.getDate(request.createdAt))}
      badge={badge}
      onPress={() => navigation.push('RequestDetail', { requestId: request.id })}
    />
  );
}

function StillNotFixedButton({ chain, isDisabled }) {
  const navigation = useNavigation();

  function openFollowUp() {
    const openRequest = findOpenRequest(chain);
    if (openRequest) {
      showToast(t('You’ve already reported this. Add any news here.'));
      navigation.push('RequestDetail', { requestId: openRequest.id });
    } else {
      // Every request of the chain leads to the same link, and therefore to the same draft.
      const previousRequest = chain.findLast(({ status }) => status === 'resolved');
      navigation.navigate('NewRequest', { previousRequest });
    }
  }

  return (
    <Button
      label={t('Still not fixed')}
      icon="refresh"
      variant="outline"
      isDisabled={isDisabled}
      onPress={openFollowUp}
    />
  );
}

/** The other requests of a repair's chain, and the control that continues it. */
export function RepairHistory({ request }) {
  const { retryPendingOperations } = useTenantStores();
  const isActive = useTenancy().status === 'active';
  const { chain, hasDeletedRequest, isLoading, hasFailed } = useRepairChain(request);
  const otherRequests = chain.filter(({ id }) => id !== request.id);
  return (
    <>
      {isActive && request.status === 'resolved' && (
        <StillNotFixedButton chain={chain} isDisabled={isLoading} />
      )}
      {(otherRequests.length > 0 || hasDeletedRequest) && <SectionHeading title={t('Repair history')} />}
      {hasDeletedRequest && (
        <Text variant="secondary">{t('Your manager removed an earlier request for this repair.')}</Text>
      )}
      {otherRequests.length > 0 && (
        <RowGroup>
          {otherRequests.map((otherRequest) => (
            <ChainRow key={otherRequest.id} chain={chain} request={otherRequest} />
          ))}
        </RowGroup>
      )}
      {hasFailed && (
        <Banner
          tone="warning"
          icon="refresh"
          message={t('This repair’s history didn’t load.')}
          actionLabel={t('Reload history')}
          onPress={retryPendingOperations}
        />
      )}
    </>
  );
}
