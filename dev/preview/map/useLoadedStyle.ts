import { Asset } from 'expo-asset';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';

import type { MapViewProps } from '@services/map';
import { useServices } from '@services/ServicesContext';

import type { LoadedStyle } from './MapOverlay';

interface MapImage {
  name: string;
  element: HTMLImageElement;
  pixelRatio: number;
}

async function loadImage([name, assetModule]: [string, number]): Promise<MapImage> {
  const { uri, width } = Asset.fromModule(assetModule);
  const element = new Image();
  element.src = uri;
  await element.decode();
  return { name, element, pixelRatio: width ? element.naturalWidth / width : 1 };
}

/** Counts returns to the network. maplibre-gl retries failed requests only with a new style. */
function useReconnectionCount(): number {
  const { isOnline } = useServices().system;
  const [count, setCount] = useState(0);
  useEffect(
    () => isOnline.subscribe((value) => setCount((current) => (value ? current + 1 : current))),
    [isOnline],
  );
  return count;
}

/** Loads the style and the images into `map`. Returns `null` until the first load has ended. */
export function useLoadedStyle(
  map: MapLibreMap | null,
  { mapStyle, images }: Pick<MapViewProps, 'mapStyle' | 'images'>,
): LoadedStyle | null {
  const [loadedStyle, setLoadedStyle] = useState<LoadedStyle | null>(null);
  const reconnectionCount = useReconnectionCount();

  useEffect(() => {
    if (!map) return undefined;
    const style: LoadedStyle = { map, isReplaced: false };
    const styleLoad = map.once('style.load');
    map.setStyle(mapStyle, { diff: false });
    const imageLoads = Promise.all(Object.entries(images).map(loadImage));
    void Promise.all([imageLoads, styleLoad]).then(([loadedImages]) => {
      if (style.isReplaced) return;
      for (const { name, element, pixelRatio } of loadedImages) {
        map.addImage(name, element, { pixelRatio });
      }
      setLoadedStyle(style);
    });
    return () => {
      style.isReplaced = true;
    };
  }, [map, mapStyle, images, reconnectionCount]);

  return loadedStyle;
}
