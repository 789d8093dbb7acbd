// A replacement for the parts of expo-file-system that src/device uses. It follows the library's
// Swift and Kotlin sources: writes are not atomic, an overwriting move deletes its target first,
// and nothing creates a missing directory unless asked to.

export const FileMode = { ReadOnly: 'r', Append: 'wa' };

export const disk = {
  files: new Map<string, Buffer>(),
  directories: new Set<string>(),
  /** A larger write stores this many bytes and throws. */
  maxWriteBytes: Infinity,
  /** Every change after this many throws, as if the process had died. */
  remainingChangeCount: Infinity,
  openHandleCount: 0,
};

export function resetDisk(): void {
  disk.files.clear();
  disk.directories = new Set([Paths.document.uri, Paths.cache.uri]);
  disk.maxWriteBytes = Infinity;
  disk.remainingChangeCount = Infinity;
  disk.openHandleCount = 0;
}

function applyChange(change: () => unknown): void {
  if (disk.remainingChangeCount <= 0) throw new Error('The process has died');
  disk.remainingChangeCount -= 1;
  change();
}

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
}

export class Directory extends Entry {
  get exists(): boolean {
    return disk.directories.has(this.uri);
  }

  create({ idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    disk.directories.add(this.uri);
  }

  list(): Entry[] {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    const isChild = (uri: string) => getParentUri(uri) === this.uri;
    return [
      ...[...disk.directories].filter(isChild).map((uri) => new Directory(uri)),
      ...[...disk.files.keys()].filter(isChild).map((uri) => new File(uri)),
    ];
  }
}

export class File extends Entry {
  get exists(): boolean {
    return disk.files.has(this.uri);
  }

  get size(): number | null {
    return disk.files.get(this.uri)?.length ?? null;
  }

  create({ intermediates = false, overwrite = false } = {}): void {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    if (intermediates) disk.directories.add(getParentUri(this.uri));
    this.write('');
  }

  write(text: string): void {
    if (!disk.directories.has(getParentUri(this.uri))) throw new Error('No such directory');
    applyChange(() => disk.files.set(this.uri, Buffer.alloc(0)));
    this.appendBytes(Buffer.from(text));
  }

  textSync(): string {
    return this.getContents().toString();
  }

  async bytes(): Promise<Uint8Array> {
    return new Uint8Array(this.getContents());
  }

  delete(): void {
    this.getContents();
    applyChange(() => disk.files.delete(this.uri));
  }

  moveSync(target: File, { overwrite = false } = {}): void {
    const contents = this.getContents();
    if (target.exists && !overwrite) throw new Error(`${target.uri} already exists`);
    if (target.exists) target.delete();
    applyChange(() => disk.files.delete(this.uri) && disk.files.set(target.uri, contents));
    this.uri = target.uri;
  }

  open() {
    const contents = this.getContents();
    disk.openHandleCount += 1;
    const handle = {
      offset: 0,
      readBytes: (length: number) => contents.subarray(handle.offset, handle.offset + length),
      writeBytes: (bytes: Uint8Array) => this.appendBytes(bytes),
      close: () => void (disk.openHandleCount -= 1),
    };
    return handle;
  }

  private getContents(): Buffer {
    const contents = disk.files.get(this.uri);
    if (contents === undefined) throw new Error(`${this.uri} does not exist`);
    return contents;
  }

  private appendBytes(bytes: Uint8Array): void {
    const storedBytes = bytes.subarray(0, Math.min(bytes.length, disk.maxWriteBytes));
    applyChange(() => disk.files.set(this.uri, Buffer.concat([this.getContents(), storedBytes])));
    if (storedBytes.length < bytes.length) throw new Error('No space left on device');
  }
}

export const Paths = {
  document: new Directory('file:///app/Documents'),
  cache: new Directory('file:///app/Caches'),
  availableDiskSpace: 5e9,
  join: (...segments: (string | Entry)[]) => new Entry(...segments).uri,
};
