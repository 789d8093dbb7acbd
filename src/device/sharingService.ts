import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '@services/documents';

export function createSharingService(): SharingService {
  return {
    async shareText(message) {
      // Android ignores `url`, so a link has to be part of `message`.
      await Share.share({ message });
    },

    async shareGpxFile(fileName, xml) {
      // The receiving app can read the file after the sheet closes, so it stays in the cache.
      const directory = new Directory(Paths.cache, 'exports');
      directory.create({ idempotent: true });
      const file = new File(directory, fileName);
      file.write(xml);
      await shareAsync(file.uri, { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' });
    },
  };
}
