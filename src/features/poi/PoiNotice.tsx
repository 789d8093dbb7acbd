import type { ReactElement } from 'react';

import { describeRemoteError } from '@features/common/describeRemoteError';
import type { MapViewport } from '@services/map';
import { Chip } from '@ui/Chip';

import { usePoiRequest } from './usePoiRequest';

/** Says why the points of interest of `viewport` could not be fetched. */
export function PoiNotice({ viewport }: { viewport: MapViewport | null }): ReactElement | null {
  const error = usePoiRequest(viewport);
  if (error === null) return null;
  const { icon, text } = describeRemoteError(error, 'Needs connection for new pins');
  return <Chip icon={icon} label={text} />;
}
