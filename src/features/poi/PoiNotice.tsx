import { useEffect, useState, type ReactElement } from 'react';

import { describeRemoteError } from '@features/common/describeRemoteError';
import type { MapViewport } from '@services/map';
import { Chip } from '@ui/Chip';

import { usePoiRequest } from './usePoiRequest';

const DISPLAY_MS = 6000;

/** Says why points of interest could not be fetched, briefly and once for each outage. */
export function PoiNotice({ viewport }: { viewport: MapViewport | null }): ReactElement | null {
  const { error, isUpToDate } = usePoiRequest(viewport);
  const [hasBeenShown, setHasBeenShown] = useState(false);
  if (isUpToDate && hasBeenShown) setHasBeenShown(false);
  const isVisible = error !== null && !hasBeenShown;

  useEffect(() => {
    if (!isVisible) return undefined;
    const timer = setTimeout(() => setHasBeenShown(true), DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [isVisible]);

  if (!isVisible) return null;
  const { icon, text } = describeRemoteError(error, 'Needs connection for new pins');
  return <Chip icon={icon} label={text} />;
}
