import { useState, type ReactElement } from 'react';

import { canReadLocation } from '@state/permissionsStore';
import { useAppStore, useStores } from '@state/StoresContext';

import { findLocationIssue } from './permissionIssues';
import { PermissionSheet } from './PermissionSheet';

interface LocationAccessRequest {
  /**
   * Prompts on first use, and opens `accessSheet` when access is missing or approximate.
   * Resolves to `true` when a position can be read.
   */
  ensureLocationAccess(): Promise<boolean>;
  accessSheet: ReactElement | null;
}

export function useLocationAccess(): LocationAccessRequest {
  const { permissions } = useStores();
  const issue = useAppStore('permissions', findLocationIssue);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isSheetOpen && issue === null) setIsSheetOpen(false);

  async function ensureLocationAccess(): Promise<boolean> {
    await permissions.getState().requestLocationAccess();
    setIsSheetOpen(findLocationIssue(permissions.getState()) !== null);
    return canReadLocation(permissions.getState());
  }

  return {
    ensureLocationAccess,
    accessSheet:
      isSheetOpen && issue !== null ? (
        <PermissionSheet issue={issue} onClose={() => setIsSheetOpen(false)} />
      ) : null,
  };
}
