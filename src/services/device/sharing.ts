import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../sharing';
import { prepareSharedFile } from './cacheDirectories';

export const deviceSharing: Sharing = {
  async shareImage(pngUri, fileName) {
    const file = prepareSharedFile(fileName);
    await new File(pngUri).copy(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
  async shareDownload({ url, headers }, fileName, mimeType) {
    const file = await File.downloadFileAsync(url, prepareSharedFile(fileName), { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType });
  },
  async shareText(text, title) {
    await Share.share({ message: text, title });
  },
};
