import { useServices } from '../context/AppContext';
import { showToast } from '../services/toasts';
import { toEmailUrl, toPhoneUrl } from '../utils/contactLinks';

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
    callPhone: (phone) =>
      openUrl(toPhoneUrl(phone), `This device can’t place the call. The number is ${phone}.`),
    sendEmail: (email) => openUrl(toEmailUrl(email), `No email app is set up. The address is ${email}.`),
  };
}
