import { useServices } from '@services/ServicesContext';
import { useStores } from '@state/StoresContext';

import type { PermissionIssue } from './permissionIssues';

/** Returns a function that opens the page of the system settings on which `issue` is resolved. */
export function useOpenSettings(): (issue?: PermissionIssue) => void {
  const { system } = useServices();
  const { showMessage } = useStores().messages.getState();

  return (issue) => {
    system
      .openSettings(issue === 'locationDisabled' ? 'location' : undefined)
      .catch(() => showMessage('Settings did not open. Open them from your home screen.'));
  };
}
