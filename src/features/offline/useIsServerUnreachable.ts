import { useQuery } from '@tanstack/react-query';

import { useIsForeground, useIsOnline } from '@features/common/useSystemFlags';
import { useServices } from '@services/ServicesContext';

import { createManifestQuery } from './manifestQuery';

/** Longer than the manifest's `max-age`, so that the phone's HTTP cache cannot answer. */
export const PROBE_INTERVAL_MS = 75_000;

/**
 * Returns `true` offline, and on a connection that is up but carries no data, as at the edge of
 * mobile coverage. While `shouldProbe` is `true`, it requests the manifest to find that out.
 */
export function useIsServerUnreachable(shouldProbe: boolean): boolean {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const { dataUpdatedAt, errorUpdatedAt } = useQuery({
    ...createManifestQuery(useServices().remoteApi),
    enabled: shouldProbe && isOnline && isForeground,
    staleTime: PROBE_INTERVAL_MS,
    refetchInterval: PROBE_INTERVAL_MS,
  });
  // `isError` would be `false` during each retry of a manifest that has never loaded.
  return !isOnline || errorUpdatedAt > dataUpdatedAt;
}
