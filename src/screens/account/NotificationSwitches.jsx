import { isPushEnabled, OPTIONAL_NOTIFICATION_KINDS } from '../../../functions/domain/notificationKinds';
import { RowGroup, showErrorToast, SwitchRow } from '../../components/ui';
import { useServices } from '../../context/AppContext';
import { useIsOffline } from '../../hooks/useIsOffline';

export function NotificationSwitches({ profile }) {
  const { database } = useServices();
  const isOffline = useIsOffline();
  const setPreference = (kind, isEnabled) =>
    database
      .updateProfile(profile.id, { [`notificationPreferences.${kind}`]: isEnabled })
      .catch(showErrorToast);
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
