import type { KeyValueStorage } from '@services/storage';

import { StandInDisk } from './StandInDisk';

/** Android's AsyncStorage cannot read a larger value back. */
const MAX_VALUE_LENGTH = 2_000_000;

export class StandInStorage extends StandInDisk implements KeyValueStorage {
  getItem = async (key: string): Promise<string | null> => this.entries.get(key) ?? null;

  getEntries = async (prefix: string): Promise<[key: string, value: string][]> =>
    this.getEntriesByPrefix(prefix);

  setItem = async (key: string, value: string): Promise<void> => {
    if (value.length > MAX_VALUE_LENGTH) {
      throw new Error(`value.length must be at most ${MAX_VALUE_LENGTH}, received ${value.length}`);
    }
    this.writeEntry(key, value);
  };

  removeItem = async (key: string): Promise<void> => this.deleteEntry(key);
}
