import { useState } from 'react';
import { detectMimeType } from '../../../functions/domain/media';
import { useServices, useTenantStores } from '../../context/AppContext';
import { useDownload } from '../../hooks/useDownload';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getDownloadKey } from '../../utils/downloadKey';

// The viewer holds a PDF in memory three times over. A larger file can still be shared.
const MAX_VIEWABLE_PDF_BYTES = 40 * 1024 * 1024;

/** Downloads a document once and reads it for display. `value.type` is `receipt`, `pdf`, `image` or a problem. */
export function useDocumentContent(document) {
  const { files } = useServices();
  const { pinnedFiles, userFiles } = useTenantStores();
  const isOffline = useIsOffline();
  const [progress, setProgress] = useState(0);
  const downloadKey = getDownloadKey(document);

  async function loadContent() {
    const uri =
      (await pinnedFiles.getUri(downloadKey)) ?? (await userFiles.getLocalUri(downloadKey, setProgress));
    if (document.kind === 'receipt') return { type: 'receipt', html: await files.readText(uri) };
    const { header, byteCount } = await files.inspect(uri);
    const detectedMimeType = detectMimeType(header);
    const file = { uri, mimeType: detectedMimeType ?? document.mimeType };
    if (!detectedMimeType) {
      return { ...file, type: document.mimeType === 'application/pdf' ? 'damaged' : 'unsupported' };
    }
    if (detectedMimeType !== 'application/pdf') return { ...file, type: 'image' };
    if (byteCount > MAX_VIEWABLE_PDF_BYTES) return { ...file, type: 'too-large' };
    return { ...file, type: 'pdf', base64: await files.readBase64(uri) };
  }

  return { ...useDownload(downloadKey, loadContent), progress, isOffline };
}
