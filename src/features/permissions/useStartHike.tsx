import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import type { SessionRoute } from '@core/session/session';
import { useServices } from '@services/ServicesContext';
import type { Permissions } from '@state/permissionsStore';
import { useStores } from '@state/StoresContext';

import {
  findLocationIssue,
  findStartIssue,
  isOptionalIssue,
  LOCK_SCREEN_HINTS,
  type PermissionIssue,
} from './permissionIssues';
import { PermissionSheet } from './PermissionSheet';

interface BlockedStart {
  route: SessionRoute | null;
  issue: PermissionIssue;
  /** Issues that the hiker has answered with "Start anyway". */
  skippedIssues: PermissionIssue[];
}

interface StartHike {
  /** Starts the session, or opens `readinessSheet` when a permission is missing. */
  startHike(route: SessionRoute | null): Promise<void>;
  readinessSheet: ReactElement | null;
}

export function useStartHike(): StartHike {
  const { platform } = useServices().system;
  const { messages, permissions, session, settings } = useStores();
  const [blockedStart, setBlockedStart] = useState<BlockedStart | null>(null);
  const isCheckingRef = useRef(false);

  async function beginSession(route: SessionRoute | null): Promise<void> {
    await session.getState().startSession(route);
    if (settings.getState().settings.lockScreen && !permissions.getState().isLockScreenPermitted) {
      messages.getState().showMessage(LOCK_SCREEN_HINTS[platform]);
    }
  }

  async function checkReadiness(
    route: SessionRoute | null,
    skippedIssues: PermissionIssue[],
  ): Promise<void> {
    // A second tap, or the store's own updates, must not open a second system prompt.
    if (isCheckingRef.current) return;
    isCheckingRef.current = true;
    const { requestLocationAccess, requestNotifications } = permissions.getState();

    await requestLocationAccess();
    const hasLocation = findLocationIssue(permissions.getState()) === null;
    if (hasLocation && !skippedIssues.includes('notifications')) await requestNotifications();

    const issue = findStartIssue(permissions.getState(), skippedIssues);
    setBlockedStart(issue && { route, issue, skippedIssues });
    if (issue === null) await beginSession(route);
    isCheckingRef.current = false;
  }

  // When the hiker resolves the displayed issue in the system settings, the start goes on.
  const handlePermissionsChange = useEffectEvent((state: Permissions) => {
    if (blockedStart === null) return;
    const { route, issue, skippedIssues } = blockedStart;
    if (findStartIssue(state, skippedIssues) !== issue) void checkReadiness(route, skippedIssues);
  });
  useEffect(() => permissions.subscribe((state) => handlePermissionsChange(state)), [permissions]);

  function renderSheet({ route, issue, skippedIssues }: BlockedStart): ReactElement {
    const startAnyway = (): void => void checkReadiness(route, [...skippedIssues, issue]);
    return (
      <PermissionSheet
        issue={issue}
        onClose={() => setBlockedStart(null)}
        onStartAnyway={isOptionalIssue(issue) ? startAnyway : undefined}
      />
    );
  }

  return {
    startHike: (route) => checkReadiness(route, []),
    readinessSheet: blockedStart && renderSheet(blockedStart),
  };
}
