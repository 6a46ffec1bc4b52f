import * as v from 'valibot';
import { t } from '../../../functions/domain/translation';
import { Intro } from '../../components/Intro';
import { Banner, Button, Column, ErrorBanner, FormField, Screen } from '../../components/ui';
import { useAppStores } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { currentPasswordSchema, emailSchema } from '../../utils/formSchemas';
import { EmailField } from './EmailField';

const credentialsSchema = v.object({ email: emailSchema, password: currentPasswordSchema });

export default function SignInScreen({ navigation, route }) {
  const { invite, email = '', fullName, isEmailInUse } = route.params ?? {};
  const { session } = useAppStores();
  const form = useValidatedForm(credentialsSchema, { email, password: '' });
  const signInAction = useAction(
    (credentials) => session.signIn(credentials, invite && { code: invite.code, fullName }),
    { isErrorInline: true },
  );
  const submitForm = form.handleSubmit(signInAction.run);

  return (
    <Screen
      title={t('Sign in')}
      footer={
        <Button
          label={signInAction.error?.code === 'timeout' ? t('Try again') : t('Sign in')}
          isBusy={signInAction.isPending}
          onPress={submitForm}
        />
      }
    >
      <Intro icon="home-outline" title={t('Welcome back')} message={t('Use the email you joined with.')} />
      {invite && (
        <Banner
          tone="accent"
          icon="home-outline"
          title={isEmailInUse && t('That email already has an account')}
          message={t('Sign in and we’ll add {{unitLabel}} to it.', { unitLabel: invite.unitLabel })}
        />
      )}
      <ErrorBanner message={signInAction.errorMessage} />
      <Column gap="lg">
        <EmailField form={form} nextName="password" />
        <FormField
          form={form}
          name="password"
          label={t('Password')}
          isSecret
          autoComplete="current-password"
          onSubmit={submitForm}
        />
      </Column>
      <Button
        label={t('Forgot password?')}
        variant="plain"
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
      />
    </Screen>
  );
}
