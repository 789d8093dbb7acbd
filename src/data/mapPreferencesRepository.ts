import { z } from 'zod';

import { latLonSchema, mapStyleNameSchema } from '@core/models/geo';
import type { KeyValueStorage } from '@services/storage';

import { createStoredValue, type StoredValue } from './storedValue';
import { defineVersionedFormat } from './versionedJson';

const mapPreferencesSchema = z.object({
  styleName: mapStyleNameSchema,
  lastCamera: z.object({ center: latLonSchema, zoom: z.number() }).nullable(),
});
export type MapPreferences = z.infer<typeof mapPreferencesSchema>;

export function createMapPreferencesRepository(
  storage: KeyValueStorage,
): StoredValue<MapPreferences> {
  return createStoredValue(storage, 'map', defineVersionedFormat(1, mapPreferencesSchema));
}
