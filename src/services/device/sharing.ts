import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../sharing';

export const deviceSharing: Sharing = {
  async shareImage(pngUri, fileName) {
    const file = new File(Paths.cache, fileName);
    await new File(pngUri).copy(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
  async shareDownload({ url, headers }, fileName, mimeType) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType });
  },
  async shareText(text, title) {
    await Share.share({ message: text, title });
  },
};
