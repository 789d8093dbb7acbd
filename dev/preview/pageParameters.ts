import { conditionsStore } from './conditions';

const SERVER_URL_KEY = 'preview-server-url';

/**
 * Applies `?server=URL` and `?timeMultiplier=N` to this tab, and removes them from the address so
 * that the app's router does not receive them.
 */
export function applyPageParameters(): void {
  const url = new URL(location.href);
  const serverUrl = url.searchParams.get('server');
  const timeMultiplier = url.searchParams.get('timeMultiplier');
  if (serverUrl !== null) sessionStorage.setItem(SERVER_URL_KEY, serverUrl.replace(/\/+$/, ''));
  if (timeMultiplier !== null) conditionsStore.setState({ timeMultiplier: Number(timeMultiplier) });

  url.searchParams.delete('server');
  url.searchParams.delete('timeMultiplier');
  history.replaceState(null, '', url);
}

export function getServerUrl(): string {
  return (
    sessionStorage.getItem(SERVER_URL_KEY) ??
    process.env.EXPO_PUBLIC_API_URL ??
    'http://localhost:8080'
  );
}
