import { useState } from 'react';
import * as v from 'valibot';
import { t } from '../../../functions/domain/translation';
import { DetailRow } from '../../components/DetailRow';
import {
  Button,
  Column,
  EmptyView,
  ErrorBanner,
  FormField,
  RowGroup,
  Screen,
  Text,
} from '../../components/ui';
import { useAppStores, useSession } from '../../context/AppContext';
import { useCredentialChange } from '../../hooks/useCredentialChange';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { currentPasswordSchema, emailSchema } from '../../utils/formSchemas';
import { EmailField } from '../auth/EmailField';
import { ConfirmCodeSheet } from './ConfirmCodeSheet';

const createEmailChangeSchema = (currentEmail) =>
  v.object({
    email: v.pipe(emailSchema, v.notValue(currentEmail, t('That’s already your email.'))),
    currentPassword: currentPasswordSchema,
  });

export default function EditEmailScreen() {
  const { security } = useAppStores();
  const currentEmail = useSession((state) => state.user?.email);
  const form = useValidatedForm(createEmailChangeSchema(currentEmail), { email: '', currentPassword: '' });
  const [sentEmail, setSentEmail] = useState(null);
  const leaveScreen = useLeaveGuard(form.formState.isDirty && !sentEmail);
  const { submitForm, isPending, errorMessage, codeSheet } = useCredentialChange(form, async (values) => {
    await security.requestEmailChange(values);
    setSentEmail(values.email);
  });

  if (sentEmail) {
    return (
      <Screen title={t('Change email')} footer={<Button label={t('Done')} onPress={leaveScreen} />}>
        <EmptyView
          icon="mail-unread-outline"
          tone="success"
          title={t('Check your new inbox')}
          message={t(
            'Open the link sent to {{sentEmail}}. You’ll then sign in again on each phone with that address. Until then, keep using {{currentEmail}}.',
            { sentEmail, currentEmail },
          )}
        />
        <Text variant="secondary" isCentered>
          {t(
            'No email? Check your spam folder. An address that already has a Porchlight account gets no link.',
          )}
        </Text>
        <Button label={t('Use a different address')} variant="plain" onPress={() => setSentEmail(null)} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('Change email')}
      footer={<Button label={t('Send link')} isBusy={isPending} onPress={submitForm} />}
    >
      <ErrorBanner message={errorMessage} />
      <Column gap="lg">
        <Text color="textSecondary">
          {t('We’ll send a link to your new address. Nothing changes until you open it.')}
        </Text>
        <RowGroup>
          <DetailRow term={t('You sign in with')} value={currentEmail} />
        </RowGroup>
        <EmailField
          form={form}
          label={t('New email')}
          nextName="currentPassword"
          textContentType="emailAddress"
        />
        <FormField
          form={form}
          name="currentPassword"
          label={t('Current password')}
          isSecret
          autoComplete="current-password"
          onSubmit={submitForm}
        />
      </Column>
      <ConfirmCodeSheet {...codeSheet} />
    </Screen>
  );
}
