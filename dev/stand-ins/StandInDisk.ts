import { Emitter } from './Emitter';

const DEFAULT_AVAILABLE_BYTES = 20e9;

/** Text entries in memory, for the key-value storage or the file storage. */
export class StandInDisk {
  readonly entries = new Map<string, string>();
  readonly changedKeys = new Emitter<string>();
  /** Writes fail while this is 0. They do not reduce it. */
  availableBytes = DEFAULT_AVAILABLE_BYTES;

  setFull(isFull: boolean): void {
    this.availableBytes = isFull ? 0 : DEFAULT_AVAILABLE_BYTES;
  }

  protected getEntriesByPrefix(prefix: string): [key: string, text: string][] {
    return [...this.entries].filter(([key]) => key.startsWith(prefix));
  }

  protected writeEntry(key: string, text: string): void {
    if (this.availableBytes === 0) throw new Error(`ENOSPC: no space left to write ${key}`);
    this.entries.set(key, text);
    this.changedKeys.emit(key);
  }

  protected deleteEntry(key: string): void {
    this.entries.delete(key);
    this.changedKeys.emit(key);
  }
}
