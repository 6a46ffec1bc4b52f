import { useStore } from 'zustand';
import { useServices, useTenantStores } from '../context/AppContext';
import { Banner } from './ui';

/** Asks for notification permission and says why. With `showsProblems` it also explains why alerts are off. */
export function NotificationBanner({ reason, showsProblems = false }) {
  const { links } = useServices();
  const { push } = useTenantStores();
  const { permission, isUnavailable } = useStore(push);
  if (permission === 'requestable') {
    return (
      <Banner
        tone="accent"
        icon="notifications-outline"
        message={reason}
        actionLabel="Turn on notifications"
        onPress={push.requestPermission}
      />
    );
  }
  if (!showsProblems) return null;
  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        title="Notifications are off"
        message="Updates still appear under the bell on Home."
        actionLabel="Open Settings"
        onPress={links.openSettings}
      />
    );
  }
  if (!isUnavailable) return null;
  return (
    <Banner
      icon="notifications-off-outline"
      title="Lock-screen alerts aren’t available"
      message="Updates still appear under the bell on Home."
    />
  );
}
