import { NotificationBanner } from '../../components/NotificationBanner';
import { QueryPlaceholder, StaleBanner } from '../../components/QueryStates';
import { Button, ListRow, RowGroup, Screen, SectionHeading, Text } from '../../components/ui';
import { useServices } from '../../context/AppContext';
import { useProfile } from '../../hooks/useProfile';
import { useUnit } from '../../hooks/useProperty';
import { AppearanceRow } from './AppearanceRow';
import { Avatar } from './Avatar';
import { NotificationSwitches } from './NotificationSwitches';
import { SignOutButton } from './SignOutButton';
import { SignOutOtherPhonesRow } from './SignOutOtherPhonesRow';

export default function AccountTab({ navigation }) {
  const { appVersion } = useServices();
  const result = useProfile();
  const profile = result.data;
  const unit = useUnit().data;
  return (
    <Screen title="Account" subtitle="Profile, security and alerts">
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
              title="Your homes"
              subtitle={unit?.label}
              onPress={() => navigation.navigate('Homes')}
            />
          </RowGroup>
          <SectionHeading title="Security" />
          <RowGroup>
            <ListRow
              icon="key-outline"
              title="Two-factor authentication"
              badge={profile.twoFactorEnabled ? { label: 'On', tone: 'success' } : { label: 'Off' }}
              onPress={() => navigation.navigate('TwoFactor')}
            />
            <ListRow
              icon="lock-closed-outline"
              title="Change password"
              onPress={() => navigation.navigate('ChangePassword')}
            />
            <ListRow
              icon="mail-outline"
              title="Change email"
              onPress={() => navigation.navigate('ChangeEmail')}
            />
            <SignOutOtherPhonesRow />
          </RowGroup>
          <SectionHeading title="Notifications" />
          <NotificationBanner
            showsProblems
            reason="Hear about repairs and rent as soon as something changes."
          />
          <NotificationSwitches profile={profile} />
        </>
      ) : (
        <QueryPlaceholder results={[result]} shapes={['row', 'heading', 'row', 'row']} />
      )}
      <SectionHeading title="App" />
      <RowGroup>
        <AppearanceRow />
      </RowGroup>
      <SignOutButton />
      <Button
        label="Delete account"
        variant="plainDanger"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <Text variant="secondary" isCentered>
        Porchlight {appVersion}
      </Text>
    </Screen>
  );
}
