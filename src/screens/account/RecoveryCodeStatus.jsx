import { useState } from 'react';
import { t } from '../../../functions/domain/translation';
import { CodeEntry } from '../../components/CodeEntry';
import { Banner, Button, ErrorBanner, Sheet, Skeleton, Text } from '../../components/ui';
import { useApi, useAppStores } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../utils/errorMessages';

const LOW_CODE_COUNT = 2;

function describeCount(count) {
  return count === 0 ? t('No recovery codes left') : t('{{count}} recovery codes left', { count });
}

/** Shows the count of unused recovery codes, and passes new or unseen ones to `onCodesIssued`. */
export function RecoveryCodeStatus({ onCodesIssued }) {
  const { twoFactor } = useAppStores();
  const api = useApi();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const replaceCodes = async (code) => onCodesIssued(await twoFactor.replaceRecoveryCodes(code));
  const replaceAction = useAction(() => replaceCodes());

  async function loadStatus() {
    if (isOffline) return null;
    const unseenCodes = await twoFactor.fetchUnseenCodes();
    if (unseenCodes) onCodesIssued(unseenCodes);
    return api.getRecoveryCodeStatus();
  }
  const { value: status, error, reload } = useAsyncValue(isOffline, loadStatus);

  if (isOffline) {
    return (
      <Banner icon="cloud-offline-outline" message={t('Connect to see how many recovery codes are left.')} />
    );
  }
  if (error) {
    return <ErrorBanner message={getErrorMessage(error)} actionLabel={t('Retry')} onPress={reload} />;
  }
  if (!status) return <Skeleton shapes={['row']} />;
  const isLow = status.remainingCount <= LOW_CODE_COUNT;
  return (
    <>
      <Banner
        tone={isLow ? 'warning' : 'neutral'}
        icon="key-outline"
        title={describeCount(status.remainingCount)}
        message={
          isLow
            ? t('Make new ones now, so that losing your authenticator can’t lock you out.')
            : t('Each one signs you in once without your authenticator.')
        }
      />
      <Button
        label={t('Make new codes')}
        icon="refresh"
        variant="outline"
        isBusy={replaceAction.isPending}
        onPress={status.isCodeRequired ? () => setIsSheetOpen(true) : replaceAction.run}
      />
      <Sheet isOpen={isSheetOpen} title={t('New recovery codes')} onClose={() => setIsSheetOpen(false)}>
        <Text color="textSecondary">
          {t('Enter the 6 digits from your authenticator app. Your old recovery codes will stop working.')}
        </Text>
        <CodeEntry onSubmit={replaceCodes} />
      </Sheet>
    </>
  );
}
