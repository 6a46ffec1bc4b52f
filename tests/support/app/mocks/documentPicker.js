import { randomUUID } from 'node:crypto';
import { EXPO_GO_CACHE_DIRECTORY, phone, throwNativeError, writeFile } from '../phone';

export async function getDocumentAsync({ copyToCacheDirectory = true }) {
  throwNativeError('getDocumentAsync');
  const asset = phone.pickerResult.assets?.[0];
  if (!asset || !copyToCacheDirectory) return phone.pickerResult;
  const uri = `${EXPO_GO_CACHE_DIRECTORY}/DocumentPicker/${randomUUID()}`;
  writeFile(uri, phone.files.get(asset.uri));
  return { assets: [{ ...asset, uri }] };
}
