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

/**
 * Stores one value under `key`. Unreadable text is copied to `unreadable/KEY` before any write, and
 * the write rejects when that copy fails.
 */
export function createStoredValue<Value>(
  storage: Omit<KeyValueStorage, 'getEntries'>,
  key: string,
  format: VersionedFormat<Value>,
): StoredValue<Value> {
  let isUnreadable = false;
  let pendingCopy: Promise<void> | null = null;

  async function copyStoredText(): Promise<void> {
    // The text is read again, because the failure may have been in reading it.
    const text = await storage.getItem(key);
    if (text !== null) await storage.setItem(`unreadable/${key}`, text);
    isUnreadable = false;
  }

  /** Concurrent writes share one copy, so that none copies what another has just written. */
  async function preserveUnreadableText(): Promise<void> {
    if (isUnreadable) pendingCopy ??= copyStoredText().finally(() => (pendingCopy = null));
    await pendingCopy;
  }

  return {
    async load() {
      try {
        const text = await storage.getItem(key);
        return { value: text === null ? null : format.parse(text), isUnreadable: false };
      } catch {
        isUnreadable = true;
        return { value: null, isUnreadable };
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
