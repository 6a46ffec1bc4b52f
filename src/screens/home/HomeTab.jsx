import { useState } from 'react';
import { t } from '../../../functions/domain/translation';
import { AutopaySummary } from '../../components/AutopaySummary';
import { EmergencyRow } from '../../components/EmergencyRow';
import { HomeList } from '../../components/HomeList';
import { InsuranceRow } from '../../components/InsuranceRow';
import { LeaseRow } from '../../components/LeaseRows';
import { isLoaded, QueryPlaceholder, StaleBanner } from '../../components/QueryStates';
import { RequestCard } from '../../components/RequestCard';
import {
  Banner,
  Button,
  CountBadge,
  HeaderButton,
  ListRow,
  RowGroup,
  Screen,
  SectionHeading,
  Sheet,
} from '../../components/ui';
import { UnknownPaymentBanner } from '../../components/UnknownPaymentBanner';
import { useTenancy, useTenantStores } from '../../context/AppContext';
import { useBalance } from '../../hooks/useBalance';
import { useHomeName, useTenancies } from '../../hooks/useHomes';
import { useOpenRequests } from '../../hooks/useOpenRequests';
import { useLandlordContact, usePaymentSettings, useUnit } from '../../hooks/useProperty';
import { useTotalUnreadCount } from '../../hooks/useUnread';
import { LandlordCard } from './LandlordCard';
import { MoveInSuggestion } from './MoveInSuggestion';
import { RentCard } from './RentCard';

const MAX_REQUEST_CARDS = 2;

function InboxButton({ onPress }) {
  const unreadCount = useTotalUnreadCount();
  return (
    <HeaderButton
      icon="notifications-outline"
      label={unreadCount > 0 ? t('Inbox, {{count}} unread', { count: unreadCount }) : t('Inbox')}
      onPress={onPress}
    >
      <CountBadge count={unreadCount} style={{ position: 'absolute', top: -5, right: -5 }} />
    </HeaderButton>
  );
}

function OpenRequests({ requests, navigation }) {
  const isActive = useTenancy().status === 'active';
  const newRequestButton = isActive && (
    <Button
      label={t('New request')}
      icon="add"
      variant="plain"
      onPress={() => navigation.navigate('NewRequest')}
    />
  );
  return (
    <>
      <SectionHeading
        title={requests.length > 0 ? t('{{count}} open requests', { count: requests.length }) : t('Repairs')}
        action={newRequestButton}
      />
      {requests.length === 0 && (
        <RowGroup>
          <ListRow
            icon="checkmark"
            tone="success"
            title={t('No open requests')}
            subtitle={isActive && t('If something breaks, tell your manager here.')}
          />
        </RowGroup>
      )}
      {requests.slice(0, MAX_REQUEST_CARDS).map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      {requests.length > MAX_REQUEST_CARDS && (
        <Button
          label={t('See all {{requestCount}}', { requestCount: requests.length })}
          variant="plain"
          onPress={() => navigation.navigate('Requests')}
        />
      )}
      <RowGroup>
        <ListRow
          icon="chatbubble-ellipses-outline"
          title={t('Ask a question')}
          subtitle={t('Anything that isn’t a repair')}
          onPress={() => navigation.navigate('AskQuestion')}
        />
      </RowGroup>
    </>
  );
}

export default function HomeTab({ navigation }) {
  const { retryPendingOperations } = useTenantStores();
  const tenancy = useTenancy();
  const unit = useUnit().data;
  const balance = useBalance();
  const paymentSettings = usePaymentSettings();
  const requests = useOpenRequests();
  const contact = useLandlordContact();
  const hasOtherHomes = useTenancies().data.length > 1;
  const homeName = useHomeName(tenancy.id);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const closeSwitcher = () => setIsSwitcherOpen(false);
  const results = [balance, paymentSettings, requests, contact];

  return (
    <Screen
      title={unit?.label ?? t('Home')}
      subtitle={unit?.addressLine ?? ' '}
      titleMenu={
        hasOtherHomes
          ? {
              label: t('Switch home, {{homeName}}', {
                homeName: homeName ?? t('Home', { context: 'dwelling' }),
              }),
              onPress: () => setIsSwitcherOpen(true),
            }
          : undefined
      }
      action={<InboxButton onPress={() => navigation.navigate('Inbox')} />}
      onRefresh={retryPendingOperations}
    >
      {isLoaded(...results) ? (
        <>
          <StaleBanner result={balance} />
          {tenancy.status === 'ended' && (
            <Banner
              title={t('This tenancy has ended')}
              message={t(
                'Your receipts, documents and repairs stay here, and you can still message your manager.',
              )}
              actionLabel={t('Switch or join a home')}
              onPress={() => navigation.navigate('Homes')}
            />
          )}
          <UnknownPaymentBanner />
          <RentCard balance={balance.data} isOnlineEnabled={paymentSettings.data?.onlineEnabled} />
          <AutopaySummary />
          <MoveInSuggestion />
          <OpenRequests requests={requests.data} navigation={navigation} />
          <RowGroup>
            <LeaseRow />
          </RowGroup>
          <InsuranceRow />
          <SectionHeading title={t('Your landlord')} />
          <LandlordCard contact={contact.data} />
        </>
      ) : (
        <QueryPlaceholder results={results} shapes={['balance', 'heading', 'row', 'row', 'heading', 'row']} />
      )}
      <RowGroup>
        <EmergencyRow />
      </RowGroup>
      <Sheet isOpen={isSwitcherOpen} title={t('Your homes')} onClose={closeSwitcher}>
        <HomeList onChoose={closeSwitcher} />
      </Sheet>
    </Screen>
  );
}
