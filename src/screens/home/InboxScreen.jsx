import { useStore } from 'zustand';
import { t } from '../../../functions/domain/translation';
import { NotificationBanner } from '../../components/NotificationBanner';
import { NextPageIndicator, QueryPlaceholder, StaleBanner } from '../../components/QueryStates';
import { EmptyView, GroupedRow, HeaderButton, ListRow, ScreenFrame, ScreenList } from '../../components/ui';
import { withLanguageUpdates } from '../../components/withLanguageUpdates';
import { useAppStores, useTenantStores } from '../../context/AppContext';
import { useNow } from '../../hooks/useClock';
import { useHomeName, useTenancies } from '../../hooks/useHomes';
import { usePagedQuery } from '../../hooks/useQuery';
import { useTotalUnreadCount } from '../../hooks/useUnread';
import { getNotificationsQuery } from '../../services/queries';
import { showErrorToast, showToast } from '../../services/toasts';
import { isNotificationRead } from '../../stores/inboxStore';
import { formatDay, formatTimeOfDay } from '../../utils/dates';
import { groupRows } from '../../utils/groupedRows';

const KIND_ICONS = {
  repairs: { icon: 'construct-outline', tone: 'info' },
  messages: { icon: 'chatbubble-outline', tone: 'info' },
  payments: { icon: 'card-outline', tone: 'success' },
  documents: { icon: 'document-text-outline', tone: 'accent' },
  insurance: { icon: 'shield-checkmark-outline', tone: 'warning' },
  lease: { icon: 'key-outline', tone: 'accent' },
  contact: { icon: 'business-outline', tone: 'accent' },
  security: { icon: 'lock-closed-outline', tone: 'danger' },
};

const NotificationRow = withLanguageUpdates(function NotificationRow({ record, groupTitle, isLastInGroup }) {
  const { inbox } = useTenantStores();
  const isRead = useStore(inbox, (state) => isNotificationRead(state, record));
  const { openLink } = useAppStores();
  const homeName = useHomeName(record.tenancyId);
  const isHomeRemoved = useTenancies().data.every(({ id }) => record.tenancyId && id !== record.tenancyId);
  const details = [formatTimeOfDay(record.createdAt), isHomeRemoved ? t('Former home') : homeName];

  function openNotification() {
    inbox.markRead([record]);
    if (isHomeRemoved) showToast(t('That home is no longer on your account.'), { isError: true });
    else openLink(record);
  }

  return (
    <GroupedRow groupTitle={groupTitle} isLastInGroup={isLastInGroup}>
      <ListRow
        {...(KIND_ICONS[record.kind] ?? KIND_ICONS.contact)}
        title={record.title}
        subtitle={[record.body, details.filter(Boolean).join(' · ')].filter(Boolean).join('\n')}
        badge={isRead ? undefined : { label: t('New'), tone: 'gold' }}
        onPress={openNotification}
      />
    </GroupedRow>
  );
});

const renderRow = ({ item }) => <NotificationRow {...item} />;

export default function InboxScreen() {
  const { uid, inbox, retryPendingOperations } = useTenantStores();
  const now = useNow();
  const notifications = usePagedQuery(getNotificationsQuery(uid));
  const markAllButton = useTotalUnreadCount() > 0 && (
    <HeaderButton
      icon="checkmark-done"
      label={t('Mark all as read')}
      onPress={() => inbox.markAllRead().catch(showErrorToast)}
    />
  );
  return (
    <ScreenFrame title={t('Inbox')} action={markAllButton}>
      <ScreenList
        data={groupRows(notifications.data ?? [], ({ createdAt }) => formatDay(createdAt, now))}
        renderItem={renderRow}
        onRefresh={retryPendingOperations}
        onEndReached={notifications.loadMore}
        header={
          <>
            <StaleBanner result={notifications} />
            <NotificationBanner reason={t('See these on your lock screen as they happen.')} />
          </>
        }
        ListEmptyComponent={
          notifications.data ? (
            <EmptyView
              icon="notifications-outline"
              title={t('Nothing new')}
              message={t('Repair updates, payments and shared documents will appear here.')}
            />
          ) : (
            <QueryPlaceholder results={[notifications]} />
          )
        }
        ListFooterComponent={<NextPageIndicator result={notifications} />}
      />
    </ScreenFrame>
  );
}
