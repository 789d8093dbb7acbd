import type { KeyValueStorage } from '@services/storage';

import type { VersionedFormat } from './versionedJson';

export interface LoadedValue<Value> {
  /** `null` when nothing is stored or the stored text is unreadable. */
  value: Value | null;
  isUnreadable: boolean;
}

export interface StoredValue<Value> {
  /** Never rejects. */
  load(): Promise<LoadedValue<Value>>;
  save(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** Stores one value under `key`. Unreadable text is copied to `unreadable/KEY` before any write. */
export function createStoredValue<Value>(
  storage: Omit<KeyValueStorage, 'getEntries'>,
  key: string,
  format: VersionedFormat<Value>,
): StoredValue<Value> {
  let unreadableText: string | null = null;

  async function preserveUnreadableText(): Promise<void> {
    if (unreadableText === null) return;
    await storage.setItem(`unreadable/${key}`, unreadableText);
    unreadableText = null;
  }

  return {
    async load() {
      let text: string | null = null;
      try {
        text = await storage.getItem(key);
        return { value: text === null ? null : format.parse(text), isUnreadable: false };
      } catch {
        unreadableText = text;
        return { value: null, isUnreadable: true };
      }
    },
    async save(value) {
      await preserveUnreadableText();
      await storage.setItem(key, format.serialize(value));
    },
    async remove() {
      await preserveUnreadableText();
      await storage.removeItem(key);
    },
  };
}
