import { useState } from 'react';
import * as v from 'valibot';
import { t } from '../../../functions/domain/translation';
import { Intro } from '../../components/Intro';
import { Button, EmptyView, ErrorBanner, Screen } from '../../components/ui';
import { useServices } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { emailSchema } from '../../utils/formSchemas';
import { EmailField } from './EmailField';

const resetSchema = v.object({ email: emailSchema });

export default function ResetPasswordScreen({ navigation, route }) {
  const { authentication } = useServices();
  const form = useValidatedForm(resetSchema, { email: route.params.email });
  const [sentEmail, setSentEmail] = useState(null);
  const sendAction = useAction(
    async ({ email }) => {
      await authentication.sendPasswordReset(email);
      setSentEmail(email);
    },
    { isErrorInline: true },
  );
  const submitForm = form.handleSubmit(sendAction.run);

  if (sentEmail) {
    return (
      <Screen
        title={t('Reset password')}
        footer={<Button label={t('Back to sign in')} onPress={navigation.goBack} />}
      >
        <EmptyView
          icon="mail-unread-outline"
          tone="success"
          title={t('Check your email')}
          message={t('If {{sentEmail}} has an account, a link to choose a new password is on its way.', {
            sentEmail,
          })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('Reset password')}
      footer={<Button label={t('Send reset link')} isBusy={sendAction.isPending} onPress={submitForm} />}
    >
      <Intro
        icon="mail-outline"
        title={t('Forgot it?')}
        message={t('We’ll email you a link to choose a new password.')}
      />
      <ErrorBanner message={sendAction.errorMessage} />
      <EmailField form={form} onSubmit={submitForm} />
    </Screen>
  );
}
