import Constants from 'expo-constants';

/** The port on which `npm run dev` starts the backend. */
const DEVELOPMENT_SERVER_PORT = 8080;

/**
 * Returns `EXPO_PUBLIC_API_URL`. A development build without it uses the computer that runs Metro;
 * a release build without it fails in app.config.ts.
 */
export function getServerUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');

  const metroHost = Constants.expoConfig?.hostUri;
  if (!metroHost) throw new Error('EXPO_PUBLIC_API_URL must be set when Metro is not the host');
  return `http://${new URL(`http://${metroHost}`).hostname}:${DEVELOPMENT_SERVER_PORT}`;
}
