import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Manifest } from '@core/api/manifest';
import { buildMapStyle } from '@core/map/style/buildMapStyle';
import type { AreaSelection } from '@core/offline/area';
import {
  computeUsableBytes,
  estimateDownload,
  findDownloadBlocker,
  type DownloadBlocker,
  type DownloadEstimate,
} from '@core/offline/downloadEstimate';
import { useIsForeground } from '@features/common/useSystemFlags';
import { useServices } from '@services/ServicesContext';
import { useAppStore } from '@state/StoresContext';

export interface DownloadCheck {
  estimate: DownloadEstimate;
  blocker: DownloadBlocker | null;
}

/** Returns the live estimate for `selection`, or `null` without a manifest. */
export function useDownloadCheck(
  selection: AreaSelection,
  manifest: Manifest | undefined,
): DownloadCheck | null {
  const { files, serverUrl } = useServices();
  // Read again on each return to the foreground, when the hiker may have freed space.
  const { data: availableBytes = Infinity } = useQuery({
    queryKey: ['available-bytes'],
    queryFn: () => files.getAvailableBytes(),
    enabled: useIsForeground(),
  });
  const usableBytes = useAppStore('offline', ({ areas }) =>
    computeUsableBytes(availableBytes, areas),
  );
  const style = useMemo(
    () => buildMapStyle(selection.style, serverUrl),
    [selection.style, serverUrl],
  );
  const estimate = useMemo(
    () => manifest && estimateDownload(selection, style, manifest),
    [selection, style, manifest],
  );
  return estimate ? { estimate, blocker: findDownloadBlocker(estimate, usableBytes) } : null;
}
