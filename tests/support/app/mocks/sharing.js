import { createNativeError, phone, throwNativeError } from '../phone';
import { File } from './fileSystem';

let isSheetOpen = false;

export async function shareAsync(uri, { mimeType }) {
  throwNativeError('shareAsync');
  if (isSheetOpen) throw createNativeError('ERR_SHARING_IN_PROGRESS');
  const file = new File(uri);
  phone.sharedFiles.push({ name: file.name, mimeType, text: String(file.readBytes()) });
  isSheetOpen = true;
  await phone.shareSheetDismissal;
  isSheetOpen = false;
}
