import { randomUUID } from 'node:crypto';
import { CACHE_DIRECTORY, EXPO_GO_CACHE_DIRECTORY, phone, throwNativeError, writeFile } from '../phone';

// A printed PDF here holds its HTML.

export async function printToFileAsync({ html, base64 }) {
  throwNativeError('printToFileAsync');
  const uri = `${phone.isExpoGo ? EXPO_GO_CACHE_DIRECTORY : CACHE_DIRECTORY}/Print/${randomUUID()}.pdf`;
  writeFile(uri, html);
  return { uri, base64: base64 ? Buffer.from(html).toString('base64') : undefined };
}
