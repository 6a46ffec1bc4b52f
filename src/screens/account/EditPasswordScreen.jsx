import * as v from 'valibot';
import { t } from '../../../functions/domain/translation';
import { Button, Column, ErrorBanner, FormField, Screen, Text } from '../../components/ui';
import { useAppStores } from '../../context/AppContext';
import { useCredentialChange } from '../../hooks/useCredentialChange';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showToast } from '../../services/toasts';
import { currentPasswordSchema, newPasswordSchema } from '../../utils/formSchemas';
import { ConfirmCodeSheet } from './ConfirmCodeSheet';

const passwordsSchema = v.pipe(
  v.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema }),
  v.forward(
    v.check(
      ({ currentPassword, newPassword }) => newPassword !== currentPassword,
      () => t('Choose a password that’s different from your current one.'),
    ),
    ['newPassword'],
  ),
);

export default function EditPasswordScreen() {
  const { security } = useAppStores();
  const form = useValidatedForm(passwordsSchema, { currentPassword: '', newPassword: '' });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  const { submitForm, isPending, errorMessage, codeSheet } = useCredentialChange(form, async (values) => {
    await security.changePassword(values);
    showToast(t('Password changed'));
    leaveScreen();
  });

  return (
    <Screen
      title={t('Change password')}
      footer={<Button label={t('Change password')} isBusy={isPending} onPress={submitForm} />}
    >
      <ErrorBanner message={errorMessage} />
      <Column gap="lg">
        <Text color="textSecondary">
          {t('You’ll stay signed in on this phone. Other phones will be signed out.')}
        </Text>
        <FormField
          form={form}
          name="currentPassword"
          nextName="newPassword"
          label={t('Current password')}
          isSecret
          autoComplete="current-password"
        />
        <FormField
          form={form}
          name="newPassword"
          label={t('New password')}
          hint={t('At least 8 characters.')}
          isSecret
          autoComplete="new-password"
          onSubmit={submitForm}
        />
      </Column>
      <ConfirmCodeSheet {...codeSheet} />
    </Screen>
  );
}
