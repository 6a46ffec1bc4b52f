import { useState } from 'react';
import * as v from 'valibot';
import { CodeEntry } from '../../components/CodeEntry';
import { Button, Column, ErrorBanner, FormField, Screen, Sheet, Text } from '../../components/ui';
import { useAppStores } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useProfile } from '../../hooks/useProfile';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showToast } from '../../services/toasts';
import { currentPasswordSchema, newPasswordSchema } from '../../utils/formSchemas';

const passwordsSchema = v.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema });

export default function EditPasswordScreen() {
  const { security } = useAppStores();
  const needsCode = useProfile().data?.twoFactorEnabled;
  const form = useValidatedForm(passwordsSchema, { currentPassword: '', newPassword: '' });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);

  async function changePassword(code) {
    try {
      await security.changePassword({ ...form.getValues(), code });
      showToast('Password changed');
      leaveScreen();
    } catch (error) {
      if (error.code !== 'wrong-credentials') throw error;
      form.setError('currentPassword', { message: 'That isn’t your current password.' });
    }
    setIsCodeSheetOpen(false);
  }

  const changeAction = useAction(() => changePassword(), { isErrorInline: true });
  const submitForm = form.handleSubmit(() => (needsCode ? setIsCodeSheetOpen(true) : changeAction.run()));

  return (
    <Screen
      title="Change password"
      footer={<Button label="Change password" isBusy={changeAction.isPending} onPress={submitForm} />}
    >
      <ErrorBanner message={changeAction.errorMessage} />
      <Column gap="lg">
        <Text color="textSecondary">
          You’ll stay signed in on this phone. Other phones will need the new password.
        </Text>
        <FormField
          form={form}
          name="currentPassword"
          nextName="newPassword"
          label="Current password"
          isSecret
          autoComplete="current-password"
        />
        <FormField
          form={form}
          name="newPassword"
          label="New password"
          hint="At least 8 characters."
          isSecret
          autoComplete="new-password"
          onSubmit={submitForm}
        />
      </Column>
      <Sheet isOpen={isCodeSheetOpen} title="Enter your code" onClose={() => setIsCodeSheetOpen(false)}>
        <Text color="textSecondary">Confirm it’s you with the 6 digits from your authenticator app.</Text>
        <CodeEntry onSubmit={changePassword} />
      </Sheet>
    </Screen>
  );
}
