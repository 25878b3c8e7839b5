import * as Clipboard from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';

// Android's share sheet returns before the receiving app has read the file.
const ANDROID_READ_DELAY_MS = 60_000;
// iOS ignores the page margins of a style sheet.
const IOS_PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

function deleteIfPresent(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

export const sharing = {
  shareText: (message) => Share.share({ message }),

  copyText: (text) => Clipboard.setStringAsync(text),

  async sharePdf(html) {
    const { uri } = await Print.printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
    try {
      await Sharing.shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    } finally {
      setTimeout(() => deleteIfPresent(new File(uri)), Platform.OS === 'android' ? ANDROID_READ_DELAY_MS : 0);
    }
  },

  /** Deletes the PDFs that remain when the app is killed while sharing. expo-print writes them to this directory. */
  deleteLeftoverPdfs: () => deleteIfPresent(new Directory(Paths.cache, 'Print')),
};
