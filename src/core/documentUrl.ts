/** Returns `true` for the URL of a file that another app opened with Duskline. */
export function isDocumentUrl(url: string): boolean {
  return url.startsWith('file:') || url.startsWith('content:');
}
