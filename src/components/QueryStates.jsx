import { useStore } from 'zustand';
import { t } from '../../functions/domain/translation';
import { useTenantStores } from '../context/AppContext';
import { useNow } from '../hooks/useClock';
import { useIsOffline } from '../hooks/useIsOffline';
import { formatTimeOrDay } from '../utils/dates';
import { getErrorMessage } from '../utils/errorMessages';
import { isBug } from '../utils/errors';
import { Banner, Button, EmptyView, Skeleton } from './ui';

const getLoadMessages = () => ({
  'permission-denied': t('Your account can’t open this right now. Nothing of yours is lost.'),
});

export const isLoaded = (...results) => results.every((result) => result.data !== undefined);

/** Stands in for content whose queries have no data: a skeleton, or why the data is missing. */
export function QueryPlaceholder({ results, shapes }) {
  const { retryPendingOperations } = useTenantStores();
  const isOffline = useIsOffline();
  if (isOffline) {
    return (
      <EmptyView
        icon="cloud-offline-outline"
        tone="neutral"
        title={t("You're offline")}
        message={t('This isn’t saved on your phone yet. It will load as soon as you’re connected.')}
      />
    );
  }
  const errors = results.map((result) => result.error).filter(Boolean);
  if (errors.length === 0) return <Skeleton shapes={shapes} />;
  return (
    <EmptyView
      icon="alert-circle-outline"
      tone="danger"
      title={t('This didn’t load')}
      message={getErrorMessage(errors.find(isBug) ?? errors[0], getLoadMessages())}
    >
      <Button label={t('Retry')} icon="refresh" variant="outline" onPress={retryPendingOperations} />
    </EmptyView>
  );
}

function OfflineBanner({ queryKey }) {
  const now = useNow();
  const updatedAt = useStore(useTenantStores().queries, ({ results }) => results.get(queryKey)?.updatedAt);
  const message = updatedAt
    ? t('Offline · last updated {{timeOrDay}}', { timeOrDay: formatTimeOrDay(updatedAt, now) })
    : t('Offline');
  return <Banner icon="cloud-offline-outline" message={message} />;
}

/** Marks cached content that could not be refreshed. */
export function StaleBanner({ result }) {
  const { retryPendingOperations } = useTenantStores();
  const isOffline = useIsOffline();
  if (result.data === undefined) return null;
  if (isOffline) return <OfflineBanner queryKey={result.key} />;
  if (!result.hasFailed) return null;
  return (
    <Banner
      tone="warning"
      icon="refresh"
      message={t('This may be out of date.')}
      actionLabel={t('Retry')}
      onPress={retryPendingOperations}
    />
  );
}

/** Ends a paged list while its next page loads. */
export function NextPageIndicator({ result }) {
  return useIsOffline() || !result.isLoadingMore ? null : <Skeleton shapes={['row']} />;
}
