import { useState } from 'react';
import { t } from '../../../functions/domain/translation';
import { CodeEntry } from '../../components/CodeEntry';
import { Intro } from '../../components/Intro';
import { Button, ErrorBanner, Screen, Skeleton } from '../../components/ui';
import { useAppStores, useSession } from '../../context/AppContext';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { getErrorMessage } from '../../utils/errorMessages';
import { RecoveryCodes } from '../account/RecoveryCodes';

/** The phone that enabled two-factor authentication also arrives here, if it never got the response. */
export default function CodeStepScreen() {
  const { session, twoFactor } = useAppStores();
  const email = useSession((state) => state.user?.email);
  const [hasPendingRequest] = useState(twoFactor.hasPendingRequest);
  const { value: unseenCodes, error, reload } = useAsyncValue('unseen-codes', twoFactor.fetchUnseenCodes);

  if (unseenCodes) return <RecoveryCodes isRoot codes={unseenCodes} onDone={session.requestAccessCheck} />;
  const isLoading = hasPendingRequest && unseenCodes === undefined && !error;
  return (
    <Screen isRoot title={t('One more step')} subtitle={email}>
      {error && (
        <ErrorBanner
          title={t('Your recovery codes didn’t load')}
          message={getErrorMessage(error)}
          actionLabel={t('Retry')}
          onPress={reload}
        />
      )}
      {isLoading ? (
        <Skeleton />
      ) : (
        <>
          <Intro
            icon="key-outline"
            title={t('Enter your code')}
            message={t('Your authenticator app shows 6 digits for Porchlight.')}
          />
          <CodeEntry onSubmit={twoFactor.verifyTwoFactorCode} />
        </>
      )}
      <Button label={t('Sign out')} variant="plain" onPress={session.signOut} />
    </Screen>
  );
}
