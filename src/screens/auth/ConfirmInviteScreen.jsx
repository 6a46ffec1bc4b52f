import * as v from 'valibot';
import { fullNameSchema } from '../../../functions/domain/schemas';
import { t } from '../../../functions/domain/translation';
import { DetailRow } from '../../components/DetailRow';
import { Intro } from '../../components/Intro';
import { Button, ErrorBanner, FormField, RowGroup, Screen } from '../../components/ui';
import { useAppStores, useSession } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showToast } from '../../services/toasts';

const nameSchema = v.object({ fullName: fullNameSchema });

export default function ConfirmInviteScreen({ navigation, route }) {
  const { invite } = route.params;
  const { session, openLink } = useAppStores();
  const status = useSession((state) => state.status);
  const { isInView } = useScreenNavigation();
  const form = useValidatedForm(nameSchema, { fullName: '' });

  const joinAction = useAction(
    async ({ fullName } = {}) => {
      const tenancyId = await session.joinHome({ code: invite.code, fullName });
      showToast(t('Welcome to {{unitLabel}}', { unitLabel: invite.unitLabel }));
      if (isInView()) openLink({ tenancyId, path: 'home' });
    },
    { isErrorInline: true },
  );

  const handleConfirm = {
    'signed-out': () => navigation.navigate('CreateAccount', { invite }),
    'needs-invite': form.handleSubmit(joinAction.run),
    ready: joinAction.run,
  }[status];

  return (
    <Screen
      title={t('Your invite')}
      footer={
        <>
          <Button label={t('Yes, this is my home')} isBusy={joinAction.isPending} onPress={handleConfirm} />
          <Button label={t('This isn’t my home')} variant="plain" onPress={navigation.goBack} />
        </>
      }
    >
      <ErrorBanner message={joinAction.errorMessage} />
      <Intro
        icon="home-outline"
        title={t('Is this your home?')}
        message={t('Your landlord has everything set up for you.')}
      />
      <RowGroup>
        <DetailRow term={t('Property')} value={invite.propertyName} />
        <DetailRow term={t('Unit')} value={invite.unitLabel} />
        <DetailRow term={t('Address')} value={invite.addressLine} />
      </RowGroup>
      {status === 'needs-invite' && (
        <FormField
          form={form}
          name="fullName"
          label={t('Full name')}
          autoComplete="name"
          autoCapitalize="words"
          onSubmit={handleConfirm}
        />
      )}
    </Screen>
  );
}
