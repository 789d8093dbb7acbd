import { startPreviewStack } from './previewStack';

/** Starts the preview and the server, unless `PREVIEW_URL` names a running preview. */
export default async function setUpBrowserTests(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.PREVIEW_URL !== undefined) return undefined;
  const { previewUrl, serverUrl, close } = await startPreviewStack();
  // The workers inherit these variables.
  process.env.PREVIEW_URL = previewUrl;
  process.env.SERVER_URL = serverUrl;
  return close;
}
