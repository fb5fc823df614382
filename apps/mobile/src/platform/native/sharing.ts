import Clipboard from '@react-native-clipboard/clipboard';
import { Platform, Share } from 'react-native';
import FileShare from 'react-native-share';
import type { Sharing } from '../sharing';
import { convertPathToUri } from './file-uri';

export const sharing: Sharing = {
  copyText: (text) => Clipboard.setString(text),
  async shareUrl(url) {
    // Android ignores `url`.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },
  async shareFile(path, mimeType) {
    await FileShare.open({ url: convertPathToUri(path), type: mimeType, failOnCancel: false });
  },
};
