import { t } from '../../functions/domain/translation';
import { useServices } from '../context/AppContext';
import { showToast } from '../services/toasts';

/** Each function opens another app, and says what to do instead on a device that has none for the job. */
export function useOpenUrl() {
  const { links } = useServices();

  async function openUrl(url, failureMessage) {
    try {
      await links.openUrl(url);
    } catch {
      showToast(failureMessage, { isError: true });
    }
  }

  return {
    openUrl,
    /** `callPhone` and `sendEmail` take a result of `findPhoneNumber` and `findEmailAddress`. */
    callPhone: ({ label, url }) =>
      openUrl(
        url,
        t('This device can’t place the call. The number is {{phoneNumber}}.', { phoneNumber: label }),
      ),
    sendEmail: ({ label, url }) =>
      openUrl(url, t('No email app is set up. The address is {{address}}.', { address: label })),
  };
}
