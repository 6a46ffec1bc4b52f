import { useStore } from 'zustand';
import { useTenantStores } from '../../context/AppContext';

/** Explains the one upload failure that retrying cannot fix. Returns null for any other. */
export function useUploadProblem(attachments) {
  const isUnavailable = useStore(useTenantStores().outbox, ({ uploads }) =>
    attachments.some(({ id }) => uploads[id]?.errorCode === 'provider-not-configured'),
  );
  return isUnavailable ? 'Photo uploads aren’t available yet. Remove the photos to send the rest' : null;
}
