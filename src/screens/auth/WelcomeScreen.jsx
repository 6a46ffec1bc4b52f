import { t } from '../../../functions/domain/translation';
import { BrandScreen } from '../../components/BrandScreen';
import { Banner, Button } from '../../components/ui';
import { useSession } from '../../context/AppContext';
import { LanguageButton } from './LanguageButton';

const getSignOutMessages = () => ({
  expired: t('You were signed out. Sign in again to pick up where you left off.'),
  'other-phone': t('This phone was signed out from another phone. Sign in again to continue.'),
  'password-changed': t(
    'Your password was changed, so this phone was signed out. Sign in with the new password.',
  ),
  'email-changed': t('Your email was changed, so this phone was signed out. Sign in with the new email.'),
  deleted: t('Your account has been deleted.'),
});

export default function WelcomeScreen({ navigation }) {
  const signOutMessage = getSignOutMessages()[useSession((state) => state.signOutReason)];
  return (
    <BrandScreen
      accessory={<LanguageButton />}
      title={t('Rent, repairs and paperwork, sorted.')}
      message={t('Your landlord sends the invite. Free for tenants, with no ads.')}
    >
      {signOutMessage && <Banner tone="brand" message={signOutMessage} />}
      <Button
        label={t('Join with an invite')}
        icon="qr-code-outline"
        variant="accent"
        onPress={() => navigation.navigate('ScanInvite')}
      />
      <Button label={t('Sign in')} variant="brandOutline" onPress={() => navigation.navigate('SignIn')} />
    </BrandScreen>
  );
}
