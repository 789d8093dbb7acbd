import { isDocumentUrl } from '@core/documentUrl';

/** A document's URL matches no screen. DocumentService delivers the file, and Routes lists it. */
export function redirectSystemPath({ path }: { path: string }): string {
  return isDocumentUrl(path) ? '/routes' : path;
}
