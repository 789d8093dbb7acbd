import { useEffect, useState, type ReactElement } from 'react';

import { useStores } from '@state/StoresContext';
import { ConfirmSheet } from '@ui/ConfirmSheet';

/** Opens a saved plan in the planner. It asks before that discards another, unsaved plan. */
export function EditRouteLoader({ routeId }: { routeId: string }): ReactElement | null {
  const { planner } = useStores();
  const [action, setAction] = useState<'none' | 'confirm' | 'load'>(() => {
    const { draft, hasUnsavedChanges } = planner.getState();
    if (!hasUnsavedChanges) return 'load';
    return draft.routeId === routeId ? 'none' : 'confirm';
  });

  useEffect(() => {
    if (action === 'load') void planner.getState().editRoute(routeId);
  }, [action, planner, routeId]);

  if (action !== 'confirm') return null;
  return (
    <ConfirmSheet
      title="Discard your unsaved plan?"
      message="The planner holds a plan that you have not saved. Editing this route replaces it."
      confirmLabel="Discard"
      confirmIcon="trash-can-outline"
      onConfirm={() => setAction('load')}
      onCancel={() => setAction('none')}
    />
  );
}
