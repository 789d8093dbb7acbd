import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { isDocumentUrl } from '@core/documentUrl';
import type { DocumentService, ExternalDocument } from '@services/documents';

/** The last segment of an Android content URI is a file name for some providers, else an id. */
function getOpenedFileName(url: string): string | null {
  const path = decodeURIComponent(new URL(url).pathname);
  return /[^/:]+\.gpx$/i.exec(path)?.[0] ?? null;
}

async function readFileBytes(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  // iOS hands the app its own copy, which backups would keep. Using `file` after the await also
  // keeps the garbage collector from releasing it during the read.
  if (file.uri.includes('/Documents/Inbox/') && Platform.OS === 'ios') file.delete();
  return bytes;
}

function openDocument(url: string): ExternalDocument {
  try {
    return {
      name: getOpenedFileName(url),
      sizeBytes: new File(url).size ?? 0,
      readBytes: () => readFileBytes(url),
    };
  } catch (error) {
    // A malformed URL or an expired grant fails at the read, where the importer reports it.
    return { name: null, sizeBytes: 0, readBytes: () => Promise.reject(error) };
  }
}

export function createDocumentService(): DocumentService {
  return {
    async pickDocument() {
      // Providers mislabel GPX, so any type is accepted and the importer validates the content.
      // Android reads the content URI directly, which avoids copying a file that is too large.
      const { assets } = await getDocumentAsync({
        type: '*/*',
        copyToCacheDirectory: Platform.OS === 'ios',
      });
      const asset = assets?.[0];
      return asset ? { ...openDocument(asset.uri), name: asset.name } : null;
    },

    watchOpenedDocuments(listener) {
      function deliverDocument(url: string | null): void {
        if (url === null || !isDocumentUrl(url)) return;
        // The URL is cached natively, and a later subscriber would import the file again.
        Linking.clearInitialURL();
        listener(openDocument(url));
      }

      const subscription = Linking.addEventListener('url', ({ url }) => deliverDocument(url));
      deliverDocument(Linking.getLinkingURL());
      return () => subscription.remove();
    },
  };
}
