import { isPushEnabled, OPTIONAL_NOTIFICATION_KINDS } from '../../../functions/domain/notificationKinds';
import { RowGroup, SwitchRow } from '../../components/ui';
import { useApi } from '../../context/AppContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { showErrorToast } from '../../services/toasts';

export function NotificationSwitches({ profile }) {
  const api = useApi();
  const isOffline = useIsOffline();
  const setPreference = (kind, isEnabled) =>
    api.setPushEnabled(profile.id, kind, isEnabled).catch(showErrorToast);
  return (
    <RowGroup>
      {Object.entries(OPTIONAL_NOTIFICATION_KINDS).map(([kind, getLabel]) => (
        <SwitchRow
          key={kind}
          title={getLabel()}
          value={isPushEnabled(profile.notificationPreferences, kind)}
          isDisabled={isOffline}
          onChange={(isEnabled) => setPreference(kind, isEnabled)}
        />
      ))}
    </RowGroup>
  );
}
