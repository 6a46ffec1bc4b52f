import { t } from '../../../functions/domain/translation';
import { Button } from '../../components/ui';
import { useAppStores, useTenantStores } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';

export function SignOutButton() {
  const { session } = useAppStores();
  const { outbox, drafts } = useTenantStores();
  const askConfirmation = useConfirm();
  const signOutAction = useAction(async () => {
    const unsentCount = outbox.getState().items.length + drafts.countDrafts();
    const prompt =
      unsentCount > 0
        ? {
            title: t('You have {{count}} unsent items', { count: unsentCount }),
            message: t('Signing out removes drafts and anything that hasn’t been sent from this phone.'),
            confirmLabel: t('Sign out and discard'),
          }
        : {
            title: t('Sign out?'),
            message: t('Your home’s details will be removed from this phone.'),
            confirmLabel: t('Yes, sign out'),
            isDestructive: false,
          };
    if (await askConfirmation({ ...prompt, cancelLabel: t('Stay signed in') })) await session.signOut();
  });
  return (
    <Button
      label={t('Sign out')}
      variant="outline"
      isBusy={signOutAction.isPending}
      onPress={signOutAction.run}
    />
  );
}
