import { useShallow } from 'zustand/react/shallow';

import type { NavigationStatus } from '@core/session/status';
import type { SessionState } from '@state/session/sessionState';
import { useAppStore } from '@state/StoresContext';

/**
 * Selects from the running session's status, and returns `null` without a session. The selection
 * is compared shallowly, so select formatted text: a fix then re-renders only what it changes.
 */
export function useNavigationStatus<Selection>(
  selector: (status: NavigationStatus) => Selection,
): Selection | null {
  return useAppStore(
    'session',
    useShallow(({ status }: SessionState) => status && selector(status)),
  );
}

export function useIsHiking(): boolean {
  return useAppStore('session', (state) => state.session !== null);
}
