import { useState } from 'react';
import { useStore } from 'zustand';
import { t } from '../../../functions/domain/translation';
import { NextPageIndicator, QueryPlaceholder, StaleBanner } from '../../components/QueryStates';
import { RequestCard } from '../../components/RequestCard';
import { Banner, Button, Chips, EmptyView, FadeIn, Row, ScreenFrame, ScreenList } from '../../components/ui';
import { useTenancy, useTenantStores } from '../../context/AppContext';
import { useOpenRequests } from '../../hooks/useOpenRequests';
import { useUnit } from '../../hooks/useProperty';
import { usePagedQuery } from '../../hooks/useQuery';
import { getClosedRequestsQuery } from '../../services/queries';
import { SPACING } from '../../theme/tokens';
import { RefusedItems } from './RefusedItems';

const getEmptyStates = () => ({
  open: {
    icon: 'construct-outline',
    title: t('No open requests'),
    message: t('Repairs and questions that you send stay here until they’re closed.'),
  },
  closed: {
    icon: 'archive-outline',
    title: t('No closed requests'),
    message: t('Finished repairs and closed questions stay here for your records.'),
  },
});

const CARD_STYLE = { marginBottom: SPACING.md };
const FOOTER_BUTTON_STYLE = { flexGrow: 1, paddingHorizontal: SPACING.md };

const renderCard = ({ item }) => (
  <FadeIn style={CARD_STYLE}>
    <RequestCard request={item} />
  </FadeIn>
);

const formatFilterLabel = (name, { data, hasMore }) =>
  data?.length ? `${name} ${data.length}${hasMore ? '+' : ''}` : name;

function UnreadableItemsBanner() {
  const { outbox } = useTenantStores();
  const hasUnreadableItems = useStore(outbox, (state) => state.unreadableIds.length > 0);
  if (!hasUnreadableItems) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t('Something wasn’t sent')}
      message={t('A request or message saved on this phone was damaged. Please send it again.')}
      actionLabel={t('Dismiss')}
      onPress={outbox.discardUnreadableItems}
    />
  );
}

export default function RequestsTab({ navigation }) {
  const { retryPendingOperations } = useTenantStores();
  const tenancy = useTenancy();
  const isActive = tenancy.status === 'active';
  const unit = useUnit().data;
  const [filter, setFilter] = useState('open');
  // `RefusedItems` lists the refused requests.
  const results = {
    open: useOpenRequests({ includesRefused: false }),
    closed: usePagedQuery(getClosedRequestsQuery(tenancy.id)),
  };
  const result = results[filter];
  const options = [
    { value: 'open', label: formatFilterLabel(t('Open', { context: 'requests' }), results.open) },
    { value: 'closed', label: formatFilterLabel(t('Closed', { context: 'requests' }), results.closed) },
  ];

  return (
    <ScreenFrame
      title={t('Requests')}
      subtitle={
        unit?.label
          ? t('Repairs and questions at {{unit}}', { unit: unit.label })
          : t('Repairs and questions at your home')
      }
      footer={
        <Row gap="sm" isWrapping>
          <Button
            label={t('Ask a question', { context: 'footer' })}
            variant={isActive ? 'outline' : 'primary'}
            onPress={() => navigation.navigate('AskQuestion')}
            style={FOOTER_BUTTON_STYLE}
          />
          {isActive && (
            <Button
              label={t('New request')}
              onPress={() => navigation.navigate('NewRequest')}
              style={FOOTER_BUTTON_STYLE}
            />
          )}
        </Row>
      }
    >
      <ScreenList
        data={result.data ?? []}
        renderItem={renderCard}
        onRefresh={retryPendingOperations}
        onEndReached={result.loadMore}
        header={
          <>
            <StaleBanner result={result} />
            <UnreadableItemsBanner />
            <RefusedItems />
            {tenancy.status === 'ended' && (
              <Banner
                message={t(
                  'This tenancy has ended. You can still reply and ask questions, but not report repairs.',
                )}
              />
            )}
            <Chips label={t('Show requests')} options={options} value={filter} onChange={setFilter} />
          </>
        }
        ListEmptyComponent={
          result.data ? <EmptyView {...getEmptyStates()[filter]} /> : <QueryPlaceholder results={[result]} />
        }
        ListFooterComponent={<NextPageIndicator result={result} />}
      />
    </ScreenFrame>
  );
}
