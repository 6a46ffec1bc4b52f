import { useStore } from 'zustand';
import { t } from '../../../functions/domain/translation';
import { useServices, useTenancy, useTenantStores } from '../../context/AppContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useDraftForm, useSendDraft } from '../../hooks/useDraft';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { showToast } from '../../services/toasts';

const getDiscardPrompt = () => ({
  title: t('Discard this draft?'),
  message: t('What you wrote and its photos will be removed.'),
  confirmLabel: t('Discard draft'),
  cancelLabel: t('Keep editing'),
});

/**
 * The draft-backed form of a repair or a question. Submitting queues the request and opens its thread.
 *
 * @param {object} options
 * @param {string} options.draftKey
 * @param {object} options.schema Its entries are in the order of the fields on screen.
 * @param {object} options.defaultValues
 * @param {(values: object) => object} options.toRequestFields Maps the validated values to the stored fields.
 */
export function useRequestForm({ draftKey, schema, defaultValues, toRequestFields }) {
  const { haptics } = useServices();
  const { drafts, outbox } = useTenantStores();
  const { closeScreen, replaceScreen } = useScreenNavigation();
  const tenancy = useTenancy();
  const askConfirmation = useConfirm();
  const hasDraft = useStore(drafts, (state) => Boolean(state.drafts[draftKey]));
  const form = useDraftForm(draftKey, schema, defaultValues);

  async function queueRequest(values) {
    const { id, attachments } = drafts.getDraft(draftKey);
    await outbox.enqueueItem({
      kind: 'request',
      id,
      tenancyId: tenancy.id,
      fields: toRequestFields(values),
      attachments,
    });
    await drafts.releaseDraft(draftKey);
    haptics.playTap();
    replaceScreen('RequestDetail', { requestId: id });
  }

  // The first invalid field may be scrolled out of view.
  function showFirstError(errors) {
    const fieldName = Object.keys(schema.entries).find((name) => errors[name]);
    showToast(errors[fieldName].message, { isError: true });
  }

  const sendAction = useSendDraft(draftKey, form.handleSubmit(queueRequest, showFirstError));

  async function discardDraft() {
    if (!(await askConfirmation(getDiscardPrompt()))) return;
    await drafts.discardDraft(draftKey);
    closeScreen();
  }

  return {
    form,
    draftKey,
    hasDraft,
    discardDraft,
    isSending: sendAction.isPending,
    submitForm: sendAction.run,
  };
}
