import type { ReactElement } from 'react';

import type { RouteSummary } from '@core/models/route';
import { useAppStore, useStores } from '@state/StoresContext';
import { ConfirmSheet } from '@ui/ConfirmSheet';

interface DeleteRouteSheetProps {
  summary: RouteSummary;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteRouteSheet({
  summary: { id, kind, name },
  onClose,
  onDeleted,
}: DeleteRouteSheetProps): ReactElement {
  const { messages, routes } = useStores();
  const hasRecordings = useAppStore('routes', ({ sessions }) =>
    sessions.some(({ routeId }) => routeId === id),
  );
  const noun = kind === 'recorded' ? 'track' : 'route';
  const recordingsNote = hasRecordings ? ' The hikes that you recorded on it are kept.' : '';

  async function deleteRoute(): Promise<void> {
    onClose();
    try {
      await routes.getState().deleteRoute(id);
      onDeleted?.();
    } catch {
      messages.getState().showMessage(`The ${noun} could not be deleted. Try again.`);
    }
  }

  return (
    <ConfirmSheet
      title={`Delete this ${noun}?`}
      message={`“${name}” will be removed from this phone for good.${recordingsNote}`}
      confirmLabel="Delete"
      confirmIcon="trash-can-outline"
      onConfirm={() => void deleteRoute()}
      onCancel={onClose}
    />
  );
}
