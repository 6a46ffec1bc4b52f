import { t } from '../../../functions/domain/translation';
import { Button, EmptyView, ErrorBanner, Screen } from '../../components/ui';
import { useAppStores, useSession } from '../../context/AppContext';
import { getErrorMessage } from '../../utils/errorMessages';

const getJoinMessages = () => ({
  'invalid-input': t('We need your name to finish. Open your invite once more.'),
});

export default function NoHomeScreen({ navigation }) {
  const { session } = useAppStores();
  const email = useSession((state) => state.user?.email);
  const joinError = useSession((state) => state.joinError);
  return (
    <Screen
      isRoot
      title={t('Join your home')}
      subtitle={email}
      footer={
        <Button
          label={t('Enter an invite code')}
          icon="qr-code-outline"
          onPress={() => navigation.navigate('ScanInvite')}
        />
      }
    >
      <ErrorBanner message={joinError && getErrorMessage(joinError, getJoinMessages())} />
      <EmptyView
        icon="key-outline"
        title={t('You’re one step from home')}
        message={t(
          'Your account isn’t linked to a home yet. Your landlord or manager can send you an invite.',
        )}
      >
        <Button label={t('Sign out')} variant="outline" onPress={session.signOut} />
        <Button
          label={t('Delete account')}
          variant="plainDanger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </EmptyView>
    </Screen>
  );
}
