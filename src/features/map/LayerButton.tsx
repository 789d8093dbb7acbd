import type { ReactElement } from 'react';

import { useAppStore } from '@state/StoresContext';
import { IconButton } from '@ui/IconButton';

/** Switches between the topo and the satellite map. */
export function LayerButton(): ReactElement {
  const isTopo = useAppStore('map', (state) => state.styleName === 'topo');
  const setStyleName = useAppStore('map', (state) => state.setStyleName);
  return (
    <IconButton
      icon={isTopo ? 'layers-outline' : 'layers'}
      label={isTopo ? 'Show satellite map' : 'Show topo map'}
      onPress={() => setStyleName(isTopo ? 'satellite' : 'topo')}
    />
  );
}
