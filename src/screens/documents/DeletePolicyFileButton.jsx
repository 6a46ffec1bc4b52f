import { t } from '../../../functions/domain/translation';
import { HeaderButton } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useIsOffline } from '../../hooks/useIsOffline';
import { showToast } from '../../services/toasts';
import { usePolicyWrites } from './usePolicyWrites';

/** Deletes an archived insurance document, then calls `onDeleted`. */
export function DeletePolicyFileButton({ documentId, onDeleted }) {
  const { removePolicy } = usePolicyWrites();
  const askConfirmation = useConfirm();
  const isOffline = useIsOffline();

  const deleteAction = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('Delete this file?'),
      message: t('It’s deleted from Porchlight and from this phone. This can’t be undone.'),
      confirmLabel: t('Yes, delete it'),
      cancelLabel: t('Keep it', { context: 'file' }),
    });
    if (!isConfirmed) return;
    await removePolicy(documentId);
    showToast(t('File deleted'));
    onDeleted();
  });

  return (
    <HeaderButton
      label={t('Delete file')}
      icon="trash-outline"
      isDisabled={isOffline}
      isBusy={deleteAction.isPending}
      onPress={deleteAction.run}
    />
  );
}
