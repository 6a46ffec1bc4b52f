import { useState } from 'react';
import { t } from '../../functions/domain/translation';
import { useServices } from '../context/AppContext';
import { getErrorMessage } from '../utils/errorMessages';
import { useAction } from './useAction';
import { useMountedRef } from './useMountedRef';
import { useProfile } from './useProfile';

const getMessages = () => ({ 'wrong-credentials': t('That isn’t your current password.') });
const FIELD_NAMES_BY_ERROR_CODE = {
  'wrong-credentials': 'currentPassword',
  'weak-password': 'newPassword',
  'email-in-use': 'email',
  'invalid-email': 'email',
};

/**
 * Submits a `form` that has a `currentPassword` field to `applyChange({ ...values, code })`. With two-factor
 * authentication on, it checks the password and then asks for `code`. `codeSheet` is `ConfirmCodeSheet`'s props.
 */
export function useCredentialChange(form, applyChange) {
  const { authentication } = useServices();
  const needsCode = useProfile().data?.twoFactorEnabled;
  const isMounted = useMountedRef();
  const [valuesAwaitingCode, setValuesAwaitingCode] = useState(null);
  const closeSheet = () => setValuesAwaitingCode(null);

  /** Shows a refusal of one field beside that field, and rethrows any other error. */
  function showFieldError(error) {
    const fieldName = FIELD_NAMES_BY_ERROR_CODE[error.code];
    if (!fieldName || !isMounted.current) throw error;
    form.setError(fieldName, { message: getErrorMessage(error, getMessages()) });
  }

  async function requestCode(values) {
    await authentication.confirmPassword(values.currentPassword);
    setValuesAwaitingCode(values);
  }

  async function submitCode(code) {
    await applyChange({ ...valuesAwaitingCode, code }).catch(showFieldError);
    closeSheet();
  }

  const submitAction = useAction(
    (values) => (needsCode ? requestCode(values) : applyChange(values)).catch(showFieldError),
    {
      isErrorInline: true,
      messages: getMessages(),
    },
  );

  return {
    submitForm: form.handleSubmit(submitAction.run),
    isPending: submitAction.isPending,
    errorMessage: submitAction.errorMessage,
    codeSheet: { isOpen: valuesAwaitingCode !== null, onClose: closeSheet, onSubmit: submitCode },
  };
}
