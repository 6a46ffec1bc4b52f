import { setStringAsync } from 'expo-clipboard';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { AppError } from '../../../functions/domain/errors';
import { files } from './files';
import { runFileWrite } from './storageErrors';

// iOS ignores the page margins in a stylesheet and takes these, in points.
const PAGE_MARGINS = { top: 50, right: 45, bottom: 50, left: 45 };

export const sharing = {
  /** Resolves to the URI of a PDF in the cache directory. */
  async printToPdf(html) {
    const { uri, base64 } = await runFileWrite(() =>
      printToFileAsync({ html, margins: PAGE_MARGINS, base64: true }),
    );
    // Expo Go on Android may not read `uri`. In a release build `name` is that same file, so no copy remains.
    const name = uri.split('/').slice(-2).join('/');
    await files.cache.writeBase64(base64, name);
    return files.cache.getUri(name);
  },

  async shareFile({ uri, mimeType, fileName }) {
    try {
      await shareAsync(uri, { mimeType, dialogTitle: fileName });
    } catch (error) {
      throw error.code === 'ERR_SHARING_IN_PROGRESS'
        ? new AppError('share-in-progress', error.message)
        : error;
    }
  },

  shareText: (message) => Share.share({ message }),
  copyText: (text) => setStringAsync(text),
};
