import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { getErrorMessage } from '../utils/errorMessages';

const TOAST_DURATION_MS = 3000;
const LONG_TOAST_DURATION_MS = 6000;

/** With `onOpen`, the toast is an incoming notification that can be tapped. */
export function showToast(text, { detail, isError = false, onOpen } = {}) {
  const duration = isError || onOpen ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS;
  showMessage({ message: text, detail, isError, onOpen, duration });
  AccessibilityInfo.announceForAccessibility([text, detail].filter(Boolean).join('. '));
}

/** `messages` rewords error codes for one screen. */
export const showErrorToast = (error, messages, detail) =>
  showToast(getErrorMessage(error, messages), { isError: true, detail });
