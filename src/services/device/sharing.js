import { setStringAsync } from 'expo-clipboard';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

// iOS ignores the page margins in a stylesheet and takes these, in points.
const PAGE_MARGINS = { top: 50, right: 45, bottom: 50, left: 45 };

export const sharing = {
  printToPdf: async (html) => (await printToFileAsync({ html, margins: PAGE_MARGINS })).uri,
  shareFile: ({ uri, mimeType, fileName }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
  shareText: (message) => Share.share({ message }),
  copyText: (text) => setStringAsync(text),
};
