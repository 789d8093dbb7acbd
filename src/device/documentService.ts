import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { isDocumentUrl } from '@core/documentUrl';
import type { DocumentService, ExternalDocument } from '@services/documents';
import type { ObservableFlag } from '@services/system';

/** The last segment of an Android content URI is a file name for some providers, else an id. */
function getOpenedFileName(url: string): string | null {
  const path = decodeURIComponent(new URL(url).pathname);
  return /[^/:]+\.gpx$/i.exec(path)?.[0] ?? null;
}

/** For "Open with", iOS copies the file into the app's inbox, where backups would keep it. */
function isInboxCopy(file: File): boolean {
  // The URL that iOS passes can have a /private prefix that the document directory lacks.
  const inboxPath = new URL(Paths.join(Paths.document, 'Inbox')).pathname;
  return file.uri.includes(`${inboxPath}/`);
}

async function readFileBytes(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  // Using `file` after the await keeps the garbage collector from releasing it during the read.
  if (isInboxCopy(file)) file.delete();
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

export function createDocumentService(isForeground: ObservableFlag): DocumentService {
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
      const isAndroid = Platform.OS === 'android';

      function deliverDocument(url: string | null): void {
        if (url === null || !isDocumentUrl(url)) return;
        // On iOS the router still needs the cached URL, to open the Routes tab at a cold start.
        if (isAndroid) Linking.clearInitialURL();
        listener(openDocument(url));
      }

      const subscription = Linking.addEventListener('url', ({ url }) => deliverDocument(url));
      // Android sends no event when it creates an activity in a process that is already running,
      // as the location service's is during a hike.
      const unsubscribeFromForeground = isForeground.subscribe((value) => {
        if (value && isAndroid) deliverDocument(Linking.getLinkingURL());
      });
      deliverDocument(Linking.getLinkingURL());

      return () => {
        subscription.remove();
        unsubscribeFromForeground();
      };
    },
  };
}
