import { useTenantStores } from '../context/AppContext';
import { useDownload } from './useDownload';

/** `photo` is an attachment on the phone (`fileName`) or a stored file (`fileUrl`). */
export function usePhotoUri(photo) {
  const { userFiles } = useTenantStores();
  return useDownload(photo.fileName ?? photo.fileUrl, () =>
    photo.fileName ? userFiles.getAttachmentUri(photo) : userFiles.getLocalUri(photo.fileUrl),
  );
}
