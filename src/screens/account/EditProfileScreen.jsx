import { useState } from 'react';
import { t } from '../../../functions/domain/translation';
import { DetailRow } from '../../components/DetailRow';
import { QueryPlaceholder } from '../../components/QueryStates';
import { Button, Column, ErrorBanner, FormField, RowGroup, Screen } from '../../components/ui';
import { useApi } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useProfile } from '../../hooks/useProfile';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showToast } from '../../services/toasts';
import { profileSchema } from '../../utils/formSchemas';

function getSaveMessages() {
  const message = t('We couldn’t confirm that this was saved. Check your connection and save again.');
  return { timeout: message, unavailable: message, 'deadline-exceeded': message };
}
const getUnconfirmedPrompt = () => ({
  title: t('Leave without saving again?'),
  message: t('Your changes may have reached us. We won’t send them again, and Account shows what’s saved.'),
  confirmLabel: t('Leave'),
  cancelLabel: t('Keep editing'),
});

export default function EditProfileScreen() {
  const result = useProfile();
  if (result.data) return <ProfileForm profile={result.data} />;
  return (
    <Screen title={t('Profile')}>
      <QueryPlaceholder results={[result]} shapes={['row', 'row']} />
    </Screen>
  );
}

function ProfileForm({ profile }) {
  const api = useApi();
  const isOffline = useIsOffline();
  const values = { fullName: profile.fullName, phone: profile.phone ?? '' };
  // Fields that the tenant has not edited follow the stored profile.
  const form = useValidatedForm(profileSchema, values, { values, resetOptions: { keepDirtyValues: true } });
  const { isDirty, dirtyFields } = form.formState;
  const [isSaveSent, setIsSaveSent] = useState(false);
  const leaveScreen = useLeaveGuard(isDirty, isSaveSent ? getUnconfirmedPrompt() : undefined);

  const saveAction = useAction(
    async ({ fullName, phone }) => {
      setIsSaveSent(true);
      await api.updateProfile(profile.id, {
        ...(dirtyFields.fullName && { fullName }),
        ...(dirtyFields.phone && { phone: phone || null }),
      });
      showToast(t('Profile saved'));
      leaveScreen();
    },
    { isErrorInline: true, messages: getSaveMessages() },
  );
  const submitForm = form.handleSubmit(saveAction.run);

  return (
    <Screen
      title={t('Profile')}
      footer={
        <Button
          label={isOffline ? t('Connect to save') : t('Save')}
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
          label={t('Full name')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormField
          form={form}
          name="phone"
          label={t('Phone (optional)')}
          hint={t('So your manager can reach you about a repair.')}
          inputMode="tel"
          autoComplete="tel"
          onSubmit={submitForm}
        />
        <RowGroup>
          <DetailRow term={t('You sign in with')} value={profile.email} />
        </RowGroup>
      </Column>
    </Screen>
  );
}
