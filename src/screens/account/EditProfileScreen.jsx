import { DetailRow } from '../../components/DetailRow';
import { Button, Column, ErrorBanner, FormField, RowGroup, Screen } from '../../components/ui';
import { useApi } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showToast } from '../../services/toasts';
import { profileSchema } from '../../utils/formSchemas';

export default function EditProfileScreen({ route }) {
  const { profile } = route.params;
  const api = useApi();
  const isOffline = useIsOffline();
  const form = useValidatedForm(profileSchema, { fullName: profile.fullName, phone: profile.phone ?? '' });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  const saveAction = useAction(
    async ({ fullName, phone }) => {
      await api.updateProfile(profile.id, { fullName, phone: phone || null });
      showToast('Profile saved');
      leaveScreen();
    },
    { isErrorInline: true },
  );
  const submitForm = form.handleSubmit(saveAction.run);

  return (
    <Screen
      title="Profile"
      footer={
        <Button
          label={isOffline ? 'Connect to save' : 'Save'}
          isDisabled={isOffline}
          isBusy={saveAction.isPending}
          onPress={submitForm}
        />
      }
    >
      <ErrorBanner message={saveAction.errorMessage} />
      <Column gap="lg">
        <FormField
          form={form}
          name="fullName"
          nextName="phone"
          label="Full name"
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormField
          form={form}
          name="phone"
          label="Phone (optional)"
          hint="So your manager can reach you about a repair."
          inputMode="tel"
          autoComplete="tel"
          onSubmit={submitForm}
        />
        <RowGroup>
          <DetailRow term="You sign in with" value={profile.email} />
        </RowGroup>
      </Column>
    </Screen>
  );
}
