import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useTenantStores } from '../context/AppContext';
import { showErrorToast } from '../services/toasts';
import { useAction } from './useAction';
import { useValidatedForm } from './useValidatedForm';

const NO_ATTACHMENTS = [];

export function useDraftAttachments(draftKey) {
  return useStore(useTenantStores().drafts, ({ drafts }) => drafts[draftKey]?.attachments ?? NO_ATTACHMENTS);
}

export function useIsImportingPhotos(draftKey) {
  return useStore(useTenantStores().drafts, ({ imports }) => Boolean(imports[draftKey]));
}

/**
 * Returns the action that runs `sendDraft` once the draft's photo import has finished, so `sendDraft` must read the
 * draft when it runs. A failed import cancels the send, and `AttachmentSheet` reports it.
 */
export function useSendDraft(draftKey, sendDraft) {
  const { drafts } = useTenantStores();
  return useAction(async () => {
    if (await drafts.waitForImport(draftKey)) await sendDraft();
  });
}

/** A validated form that starts from its stored draft and saves on every change. */
export function useDraftForm(draftKey, schema, defaultValues) {
  const { drafts } = useTenantStores();
  const form = useValidatedForm(schema, { ...defaultValues, ...drafts.getState().drafts[draftKey]?.fields });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) =>
          type === 'change' && drafts.saveFields(draftKey, values).catch(showErrorToast),
      }),
    [subscribe, drafts, draftKey],
  );
  return form;
}
