import { t } from '../../../functions/domain/translation';
import { BrandScreen } from '../../components/BrandScreen';
import { Button } from '../../components/ui';
import { useAppStores } from '../../context/AppContext';

const CONNECTING_TEXT = { title: 'Opening your home', message: 'This only takes a moment.' };
const OFFLINE_TEXT = {
  title: 'We can’t reach Porchlight',
  message: 'You’re signed in. We’ll finish as soon as you’re connected.',
};
const FAILURE_TEXT = {
  title: 'Your home didn’t open',
  message: 'Something went wrong on our side. We’ve been told about it, and nothing of yours is lost.',
};

/** Shown between sign-in and the first sight of a home. */
export default function ConnectingScreen({ isOffline, hasFailed }) {
  const { session } = useAppStores();
  const problemText = (isOffline && OFFLINE_TEXT) || (hasFailed && FAILURE_TEXT);
  return (
    <BrandScreen {...(problemText || CONNECTING_TEXT)}>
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
