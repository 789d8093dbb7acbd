import { conditionsStore } from './conditions';
import { eraseDevice } from './persistence';

const SERVER_URL_KEY = 'preview-server-url';

/**
 * Applies `?erase`, `?server=URL` and `?timeMultiplier=N`, and removes them from the address so
 * that the app's router does not receive them.
 */
export async function applyPageParameters(): Promise<void> {
  const url = new URL(location.href);
  const serverUrl = url.searchParams.get('server');
  const timeMultiplier = url.searchParams.get('timeMultiplier');
  if (url.searchParams.has('erase')) await eraseDevice();
  if (serverUrl !== null) sessionStorage.setItem(SERVER_URL_KEY, serverUrl.replace(/\/+$/, ''));
  if (timeMultiplier !== null) conditionsStore.setState({ timeMultiplier: Number(timeMultiplier) });

  for (const name of ['erase', 'server', 'timeMultiplier']) url.searchParams.delete(name);
  history.replaceState(null, '', url);
}

export function getServerUrl(): string {
  return (
    sessionStorage.getItem(SERVER_URL_KEY) ??
    process.env.EXPO_PUBLIC_API_URL ??
    'http://localhost:8080'
  );
}
