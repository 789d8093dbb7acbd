import { areaFeaturesSchema, type AreaFeatures } from '@core/api/schemas';
import { offlineAreaSchema, type OfflineArea } from '@core/offline/area';
import type { FileStorage, KeyValueStorage } from '@services/storage';

import { createRecordCollection, type RecordCollection } from './recordCollection';
import { defineVersionedFormat } from './versionedJson';

const COLLECTION_NAME = 'areas';
const FEATURE_FILE_EXTENSION = '.json';

const recordFormat = defineVersionedFormat(1, offlineAreaSchema);
const featureFormat = defineVersionedFormat(1, areaFeaturesSchema);

export interface AreaRepository extends RecordCollection<OfflineArea> {
  /** Copies an unreadable record to `unreadable/areas/ID`, so that its key can be written again. */
  preserveUnreadableRecord(id: string): Promise<void>;
  /** Returns `null` when the file is missing. Throws `UnreadableDataError` when it is invalid. */
  loadFeatures(id: string): Promise<AreaFeatures | null>;
  saveFeatures(id: string, features: AreaFeatures): Promise<void>;
  /** Returns the size of each GeoJSON file by area id, without reading the files. */
  getFeatureSizes(): Promise<Map<string, number>>;
}

function getFeaturePath(id: string): string {
  return `${COLLECTION_NAME}/${id}${FEATURE_FILE_EXTENSION}`;
}

/** Keeps each area's record in `storage`, and its GeoJSON in `files`. */
export function createAreaRepository(storage: KeyValueStorage, files: FileStorage): AreaRepository {
  const records = createRecordCollection(storage, COLLECTION_NAME, recordFormat);
  return {
    ...records,
    async remove(id) {
      await files.deleteFile(getFeaturePath(id));
      await records.remove(id);
    },
    async preserveUnreadableRecord(id) {
      const key = `${COLLECTION_NAME}/${id}`;
      const text = await storage.getItem(key);
      if (text !== null) await storage.setItem(`unreadable/${key}`, text);
    },
    async loadFeatures(id) {
      const text = await files.readText(getFeaturePath(id));
      return text === null ? null : featureFormat.parse(text);
    },
    saveFeatures: (id, features) =>
      files.writeText(getFeaturePath(id), featureFormat.serialize(features)),
    async getFeatureSizes() {
      const entries = await files.listFiles(COLLECTION_NAME);
      return new Map(
        entries
          .filter(({ name }) => name.endsWith(FEATURE_FILE_EXTENSION))
          .map(({ name, sizeBytes }) => [name.slice(0, -FEATURE_FILE_EXTENSION.length), sizeBytes]),
      );
    },
  };
}
