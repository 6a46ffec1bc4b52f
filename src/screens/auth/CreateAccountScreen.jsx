import * as v from 'valibot';
import { fullNameSchema } from '../../../functions/domain/schemas';
import { t } from '../../../functions/domain/translation';
import { Banner, Button, Column, ErrorBanner, FormField, Screen } from '../../components/ui';
import { useAppStores } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { emailSchema, newPasswordSchema } from '../../utils/formSchemas';
import { EmailField } from './EmailField';

const accountSchema = v.object({ fullName: fullNameSchema, email: emailSchema, password: newPasswordSchema });

export default function CreateAccountScreen({ route }) {
  const { invite } = route.params;
  const { session } = useAppStores();
  const { openScreen } = useScreenNavigation();
  const form = useValidatedForm(accountSchema, { fullName: '', email: invite.email, password: '' });

  function openSignIn({ isEmailInUse }) {
    const { email, fullName } = form.getValues();
    openScreen('SignIn', { invite, email, fullName: fullName.trim() || null, isEmailInUse });
  }

  const createAction = useAction(
    async ({ fullName, ...credentials }) => {
      try {
        await session.createAccount(credentials, { code: invite.code, fullName });
      } catch (error) {
        if (error.code !== 'email-in-use') throw error;
        openSignIn({ isEmailInUse: true });
      }
    },
    { isErrorInline: true },
  );
  const submitForm = form.handleSubmit(createAction.run);

  return (
    <Screen
      title={t('Create account')}
      footer={<Button label={t('Create account')} isBusy={createAction.isPending} onPress={submitForm} />}
    >
      <Banner
        tone="accent"
        icon="home-outline"
        title={t('Joining {{unitLabel}}', { unitLabel: invite.unitLabel })}
        message={invite.addressLine}
      />
      <ErrorBanner message={createAction.errorMessage} />
      <Column gap="lg">
        <FormField
          form={form}
          name="fullName"
          nextName="email"
          label={t('Full name')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <EmailField form={form} nextName="password" />
        <FormField
          form={form}
          name="password"
          label={t('Password')}
          hint={t('At least 8 characters.')}
          isSecret
          autoComplete="new-password"
          onSubmit={submitForm}
        />
      </Column>
      <Button
        label={t('I already have an account')}
        variant="plain"
        onPress={() => openSignIn({ isEmailInUse: false })}
      />
    </Screen>
  );
}
