import { t } from '../../../functions/domain/translation';
import { ListRow } from '../../components/ui';
import { useApi } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { showToast } from '../../services/toasts';

const getSignOutPrompt = () => ({
  title: t('Sign out other phones?'),
  message: t(
    'They’ll lose access and stop getting notifications. You’ll stay signed in here. If someone else knows your password, change it too.',
  ),
  confirmLabel: t('Sign them out'),
  cancelLabel: t('Cancel'),
});

export function SignOutOtherPhonesRow() {
  const api = useApi();
  const askConfirmation = useConfirm();
  const signOutAction = useAction(async () => {
    if (!(await askConfirmation(getSignOutPrompt()))) return;
    await api.signOutOtherPhones();
    showToast(t('Other phones signed out'));
  });
  return (
    <ListRow
      icon="phone-portrait-outline"
      title={t('Sign out other phones')}
      isBusy={signOutAction.isPending}
      onPress={signOutAction.run}
    />
  );
}
