import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Reads the bundled pdf.js page. It is an asset, so it costs nothing until a PDF is opened. */
export async function loadPdfViewerPage() {
  const [asset] = await Asset.loadAsync(require('../../../assets/generated/pdfViewer.html'));
  return new File(asset.localUri).text();
}
