import { useAppStore } from '@state/StoresContext';

/** Returns the name of the route that the draft edits; `null` for a new plan or a deleted route. */
export function useSavedRouteName(): string | null {
  const routeId = useAppStore('planner', (state) => state.draft.routeId);
  return useAppStore(
    'routes',
    ({ summaries }) => summaries.find(({ id }) => id === routeId)?.name ?? null,
  );
}
