import { t } from '../../../functions/domain/translation';
import { BrandScreen } from '../../components/BrandScreen';
import { Button } from '../../components/ui';
import { useAppStores } from '../../context/AppContext';

const getConnectingText = () => ({ title: t('Opening your home'), message: t('This only takes a moment.') });
const getOfflineText = () => ({
  title: t('We can’t reach Porchlight'),
  message: t('You’re signed in. We’ll finish as soon as you’re connected.'),
});
const getFailureText = () => ({
  title: t('Your home didn’t open'),
  message: t('Something went wrong on our side. We’ve been told about it, and nothing of yours is lost.'),
});

/** Shown between sign-in and the first sight of a home. */
export default function ConnectingScreen({ isOffline, hasFailed }) {
  const { session } = useAppStores();
  const problemText = (isOffline && getOfflineText()) || (hasFailed && getFailureText());
  return (
    <BrandScreen {...(problemText || getConnectingText())}>
      <Button
        label={problemText ? t('Try again') : t('Connecting')}
        variant="accent"
        isBusy={!problemText}
        onPress={session.retryPendingOperations}
      />
      <Button label={t('Sign out')} variant="brandOutline" onPress={() => session.signOut('interrupted')} />
    </BrandScreen>
  );
}
