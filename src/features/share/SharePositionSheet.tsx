import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import type { TrackPoint } from '@core/models/session';
import { buildPositionMessage, shouldReplaceFix } from '@core/share/positionMessage';
import { useFormatters } from '@features/common/useFormatters';
import { findLocationIssue } from '@features/permissions/permissionIssues';
import { PermissionSheet } from '@features/permissions/PermissionSheet';
import { useServices } from '@services/ServicesContext';
import { canReadLocation } from '@state/permissionsStore';
import { useAppStore, useStores } from '@state/StoresContext';
import { EmptyState } from '@ui/EmptyState';
import { ModalSheet } from '@ui/ModalSheet';
import { Notice } from '@ui/Notice';
import { PrimaryButton } from '@ui/PrimaryButton';

import { PositionReadout } from './PositionReadout';

/** Opens the system's share sheet as it mounts, and keeps the coordinates on screen behind it. */
export function SharePositionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { clock, sharing, system } = useServices();
  const { permissions, position } = useStores();
  const { formatClockTime } = useFormatters();
  const [hasShareFailed, setHasShareFailed] = useState(false);
  const [hasRequestedAccess, setHasRequestedAccess] = useState(false);

  // The digits stay still while the hiker reads them out. A first or outdated fix is replaced.
  const [heldFix, setHeldFix] = useState(() => position.getState().fix);
  const latestFix = useAppStore('position', (state) => state.fix);
  if (latestFix !== null && shouldReplaceFix(heldFix, latestFix)) setHeldFix(latestFix);

  const blockingIssue = useAppStore('permissions', (state) =>
    canReadLocation(state) ? null : findLocationIssue(state),
  );

  function shareFix(fix: TrackPoint): void {
    sharing.shareText(buildPositionMessage(fix, clock.getNowMs(), system.platform)).then(
      () => setHasShareFailed(false),
      () => setHasShareFailed(true),
    );
  }

  const handleOpen = useEffectEvent(() => {
    if (heldFix !== null) return shareFix(heldFix);
    void permissions
      .getState()
      .requestLocationAccess()
      .then(() => setHasRequestedAccess(true));
  });
  useEffect(() => handleOpen(), []);

  if (heldFix === null) {
    return hasRequestedAccess && blockingIssue !== null ? (
      <PermissionSheet issue={blockingIssue} onClose={onClose} />
    ) : (
      <ModalSheet title="Your position" onClose={onClose}>
        <EmptyState
          icon="spinner"
          title="No position yet"
          message="Nothing was shared. Move to open sky and wait for GPS."
        />
      </ModalSheet>
    );
  }

  return (
    <ModalSheet
      title={`Position at ${formatClockTime(heldFix.t)}`}
      onClose={onClose}
      footer={
        <PrimaryButton label="Share" icon="share-variant" onPress={() => shareFix(heldFix)} />
      }
    >
      {hasShareFailed && <Notice text="Sharing did not open. Read these numbers out instead." />}
      <PositionReadout fix={heldFix} />
    </ModalSheet>
  );
}
