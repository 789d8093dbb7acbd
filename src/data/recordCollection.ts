import type { KeyValueStorage } from '@services/storage';

import type { VersionedFormat } from './versionedJson';

export interface LoadedRecords<Value> {
  records: Value[];
  /** Ids of entries that could not be parsed. They stay in storage, unchanged. */
  unreadableIds: string[];
}

export interface RecordCollection<Value> {
  loadAll(): Promise<LoadedRecords<Value>>;
  save(record: Value): Promise<void>;
  remove(id: string): Promise<void>;
}

/** Stores each record under its own key, `NAME/ID`, so that a damaged one affects no other. */
export function createRecordCollection<Value extends { id: string }>(
  storage: KeyValueStorage,
  name: string,
  format: VersionedFormat<Value>,
): RecordCollection<Value> {
  const prefix = `${name}/`;
  return {
    async loadAll() {
      const loaded: LoadedRecords<Value> = { records: [], unreadableIds: [] };
      for (const [key, text] of await storage.getEntries(prefix)) {
        try {
          loaded.records.push(format.parse(text));
        } catch {
          loaded.unreadableIds.push(key.slice(prefix.length));
        }
      }
      return loaded;
    },
    save: (record) => storage.setItem(prefix + record.id, format.serialize(record)),
    remove: (id) => storage.removeItem(prefix + id),
  };
}
