import { t } from '../../../functions/domain/translation';
import { NotificationBanner } from '../../components/NotificationBanner';
import { QueryPlaceholder, StaleBanner } from '../../components/QueryStates';
import { Button, ListRow, RowGroup, Screen, SectionHeading, Text } from '../../components/ui';
import { useServices } from '../../context/AppContext';
import { useProfile } from '../../hooks/useProfile';
import { useUnit } from '../../hooks/useProperty';
import { AppearanceRow } from './AppearanceRow';
import { Avatar } from './Avatar';
import { LanguageRow } from './LanguageRow';
import { NotificationSwitches } from './NotificationSwitches';
import { SignOutButton } from './SignOutButton';
import { SignOutOtherPhonesRow } from './SignOutOtherPhonesRow';

export default function AccountTab({ navigation }) {
  const { appVersion } = useServices();
  const result = useProfile();
  const profile = result.data;
  const unit = useUnit().data;
  return (
    <Screen title={t('Account')} subtitle={t('Profile, security and alerts')}>
      <StaleBanner result={result} />
      {profile ? (
        <>
          <RowGroup>
            <ListRow
              leading={<Avatar fullName={profile.fullName} />}
              title={profile.fullName}
              subtitle={profile.email}
              onPress={() => navigation.navigate('EditProfile')}
            />
            <ListRow
              icon="home-outline"
              title={t('Your homes')}
              subtitle={unit?.label}
              onPress={() => navigation.navigate('Homes')}
            />
          </RowGroup>
          <SectionHeading title={t('Security')} />
          <RowGroup>
            <ListRow
              icon="key-outline"
              title={t('Two-factor authentication')}
              badge={
                profile.twoFactorEnabled
                  ? { label: t('On', { context: 'twoFactor' }), tone: 'success' }
                  : { label: t('Off', { context: 'twoFactor' }) }
              }
              onPress={() => navigation.navigate('TwoFactor')}
            />
            <ListRow
              icon="lock-closed-outline"
              title={t('Change password')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
            <ListRow
              icon="mail-outline"
              title={t('Change email')}
              onPress={() => navigation.navigate('ChangeEmail')}
            />
            <SignOutOtherPhonesRow />
          </RowGroup>
          <SectionHeading title={t('Notifications')} />
          <NotificationBanner
            showsProblems
            reason={t('Hear about repairs and rent as soon as something changes.')}
          />
          <NotificationSwitches profile={profile} />
        </>
      ) : (
        <QueryPlaceholder results={[result]} shapes={['row', 'heading', 'row', 'row']} />
      )}
      <SectionHeading title={t('App')} />
      <RowGroup>
        <LanguageRow />
        <AppearanceRow />
      </RowGroup>
      <SignOutButton />
      <Button
        label={t('Delete account')}
        variant="plainDanger"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <Text variant="secondary" isCentered>
        {t('Porchlight {{appVersion}}', { appVersion })}
      </Text>
    </Screen>
  );
}
