import { useState } from 'react';
import { View } from 'react-native';
import { isPushEnabled, OPTIONAL_NOTIFICATION_KINDS } from '../../../functions/domain/notificationKinds';
import { formatCount } from '../../../functions/domain/text';
import { NotificationBanner } from '../../components/NotificationBanner';
import { QueryPlaceholder, StaleBanner } from '../../components/QueryStates';
import {
  Button,
  ListRow,
  RadioRow,
  RowGroup,
  Screen,
  SectionHeading,
  Sheet,
  showToast,
  SwitchRow,
  Text,
  useConfirm,
} from '../../components/ui';
import { useAppStores, useDevice, useServices, useTenantStores } from '../../context/AppContext';
import { useStyles } from '../../context/ThemeContext';
import { useAction } from '../../hooks/useAction';
import { useProfile, useUnit } from '../../hooks/useHome';
import { useIsOffline } from '../../hooks/useQuery';
import { RADII } from '../../theme/tokens';
import { getErrorMessage } from '../../utils/errorMessages';

const APPEARANCE_LABELS = { system: 'Match my phone', light: 'Light', dark: 'Dark' };

function Avatar({ fullName }) {
  const words = fullName.split(/\s+/);
  const initials = [words[0], words.length > 1 ? words.at(-1) : '']
    .map((word) => [...word][0] ?? '')
    .join('');
  return (
    <View style={useStyles(createStyles).avatar}>
      <Text variant="heading" tone="accent">
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}

function NotificationSwitches({ profile }) {
  const { database } = useServices();
  const isOffline = useIsOffline();
  const setPreference = (kind, isEnabled) =>
    database
      .updateProfile(profile.id, { [`notificationPreferences.${kind}`]: isEnabled })
      .catch((error) => showToast(getErrorMessage(error), { isError: true }));
  return (
    <RowGroup>
      {Object.entries(OPTIONAL_NOTIFICATION_KINDS).map(([kind, label]) => (
        <SwitchRow
          key={kind}
          title={label}
          value={isPushEnabled(profile.notificationPreferences, kind)}
          isDisabled={isOffline}
          onChange={(isEnabled) => setPreference(kind, isEnabled)}
        />
      ))}
    </RowGroup>
  );
}

function AppearanceRow() {
  const { setAppearance } = useAppStores();
  const appearance = useDevice((state) => state.appearance);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="contrast-outline"
        title="Appearance"
        subtitle={APPEARANCE_LABELS[appearance]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Appearance" onClose={() => setIsOpen(false)}>
        <RowGroup role="radiogroup">
          {Object.entries(APPEARANCE_LABELS).map(([value, label]) => (
            <RadioRow
              key={value}
              title={label}
              isSelected={value === appearance}
              onPress={() => setAppearance(value)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

function SignOutButton() {
  const { session } = useAppStores();
  const { outbox, drafts } = useTenantStores();
  const askConfirmation = useConfirm();
  const signOut = useAction(async () => {
    const unsentCount = outbox.getState().items.length + drafts.countDrafts();
    const prompt =
      unsentCount > 0
        ? {
            title: `You have ${formatCount(unsentCount, 'unsent item')}`,
            message: 'Signing out removes drafts and anything that hasn’t been sent from this phone.',
            confirmLabel: 'Sign out and discard',
          }
        : {
            title: 'Sign out?',
            message: 'Your home’s details will be removed from this phone.',
            confirmLabel: 'Yes, sign out',
            isDestructive: false,
          };
    if (await askConfirmation({ ...prompt, cancelLabel: 'Stay signed in' })) await session.signOut();
  });
  return <Button label="Sign out" variant="outline" isBusy={signOut.isPending} onPress={signOut.run} />;
}

export default function AccountScreen({ navigation }) {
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
              onPress={() => navigation.navigate('EditProfile', { profile })}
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

const createStyles = (colors) => ({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: colors.accent,
    backgroundColor: colors.tones.accent.fill,
  },
});
