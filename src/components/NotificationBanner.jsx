import { useStore } from 'zustand';
import { t } from '../../functions/domain/translation';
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
        actionLabel={t('Turn on notifications')}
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
        title={t('Notifications are off')}
        message={t('Updates still appear under the bell on Home.')}
        actionLabel={t('Open Settings')}
        onPress={links.openSettings}
      />
    );
  }
  if (!isUnavailable) return null;
  return (
    <Banner
      icon="notifications-off-outline"
      title={t('Lock-screen alerts aren’t available')}
      message={t('Updates still appear under the bell on Home.')}
    />
  );
}
