import { z } from 'zod';

import { cachedPoiSchema, type CachedPoi } from '@core/poi/poiCache';
import type { FileStorage } from '@services/storage';

import { createStoredFile } from './storedFile';
import type { StoredValue } from './storedValue';
import { defineVersionedFormat } from './versionedJson';

export const POI_CACHE_PATH = 'poi/cache.json';

export function createPoiRepository(files: FileStorage): StoredValue<CachedPoi[]> {
  const format = defineVersionedFormat(1, z.array(cachedPoiSchema));
  return createStoredFile(files, POI_CACHE_PATH, format);
}
