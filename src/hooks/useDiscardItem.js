import { t } from '../../functions/domain/translation';
import { useTenantStores } from '../context/AppContext';
import { showToast } from '../services/toasts';
import { useAction } from './useAction';
import { useConfirm } from './useConfirm';

// The outbox keeps sending behind the dialog, so this must stay true if the item arrives meanwhile.
// No text names the manager, because the item can be a report, which is the tenant's own record.
const getDiscardMessage = () => t('If it hasn’t gone yet, it will be removed and never sent.');

const getUnknownOutcomePrompt = () => ({
  title: t('It may already have been sent'),
  message: t(
    'We can’t check until you’re back online. If it was sent, removing it from this phone won’t take it back.',
  ),
  confirmLabel: t('Remove anyway'),
  cancelLabel: t('Keep it'),
});

/**
 * Returns the action that confirms, discards an outbox item and reports the outcome. `prompt` has the dialog's
 * `title` and `confirmLabel`. `onRemoved` runs unless the item was sent or kept.
 */
export function useDiscardItem(itemId, { prompt, includesQueue, onRemoved }) {
  const { outbox } = useTenantStores();
  const askConfirmation = useConfirm();
  return useAction(async () => {
    if (!(await askConfirmation({ ...prompt, message: getDiscardMessage(), cancelLabel: t('Keep it') }))) {
      return;
    }
    let outcome = await outbox.discardItem(itemId, { includesQueue });
    if (outcome === 'unknown') {
      if (!(await askConfirmation(getUnknownOutcomePrompt()))) return;
      outcome = await outbox.discardItem(itemId, { includesQueue, removesUnknown: true });
    }
    if (outcome === 'sent') showToast(t('It had already been sent, so it wasn’t discarded.'));
    else onRemoved?.();
  });
}
