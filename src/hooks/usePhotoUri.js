import { useTenantStores } from '../context/AppContext';
import { useAsyncValue } from './useAsyncValue';
import { useIsOffline } from './useIsOffline';

/** `photo` is an attachment on the phone (`fileName`) or a stored file (`fileUrl`). It loads again on reconnection. */
export function usePhotoUri(photo) {
  const { userFiles } = useTenantStores();
  const isOffline = useIsOffline();
  return useAsyncValue(`${photo.fileName ?? photo.fileUrl}:${isOffline}`, () =>
    photo.fileName ? userFiles.getAttachmentUri(photo) : userFiles.getLocalUri(photo.fileUrl),
  );
}
