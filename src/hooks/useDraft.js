import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useTenantStores } from '../context/AppContext';
import { showErrorToast } from '../services/toasts';
import { useValidatedForm } from './useValidatedForm';

const NO_ATTACHMENTS = [];

export function useDraftAttachments(draftKey) {
  return useStore(useTenantStores().drafts, ({ drafts }) => drafts[draftKey]?.attachments ?? NO_ATTACHMENTS);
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
