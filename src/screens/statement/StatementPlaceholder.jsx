import { t } from '../../../functions/domain/translation';
import { Button, EmptyView, Skeleton } from '../../components/ui';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../utils/errorMessages';

/** Stands in for the statement until its history has been read. */
export function StatementPlaceholder({ error, onRetry }) {
  if (useIsOffline()) {
    return (
      <EmptyView
        icon="cloud-offline-outline"
        tone="neutral"
        title={t("You're offline")}
        message={t('Your statement needs your full history. It will load as soon as you’re connected.')}
      />
    );
  }
  if (!error) return <Skeleton shapes={['balance', 'heading', 'row', 'row', 'row']} />;
  return (
    <EmptyView
      icon="alert-circle-outline"
      tone="danger"
      title={t('This didn’t load')}
      message={getErrorMessage(error)}
    >
      <Button label={t('Retry')} icon="refresh" variant="outline" onPress={onRetry} />
    </EmptyView>
  );
}
