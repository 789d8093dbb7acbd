import { disk, resetDisk } from '@test/fakes/fakeExpoFileSystem';

import { createFileStorage } from './fileStorage';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/fakeExpoFileSystem'));

const PATH = 'routes/a.json';
const files = createFileStorage();

/** Replaces `old` with `new`, and stops the disk after `changeCount` of the changes that takes. */
async function crashDuringReplacement(changeCount: number): Promise<void> {
  await files.writeText(PATH, 'old');
  disk.remainingChangeCount = changeCount;
  await expect(files.writeText(PATH, 'new')).rejects.toThrow('The process has died');
  disk.remainingChangeCount = Infinity;
}

const CRASH_POINTS = [0, 1, 2, 3, 4, 5, 6];

beforeEach(resetDisk);

describe('readText', () => {
  it('returns null for a missing file', async () => {
    expect(await files.readText(PATH)).toBeNull();
  });

  it('counts byteOffset in bytes, not characters', async () => {
    await files.writeText(PATH, 'Hütte\nSüd');

    expect(await files.readText(PATH, 7)).toBe('Süd');
  });

  it('returns an empty string when byteOffset is past the end', async () => {
    await files.writeText(PATH, 'abc');

    expect(await files.readText(PATH, 10)).toBe('');
  });
});

describe('writeText', () => {
  it('replaces the text and leaves no other file', async () => {
    await files.writeText(PATH, 'old');

    await files.writeText(PATH, 'new');

    expect([...disk.files]).toEqual([['file:///app/Documents/routes/a.json', Buffer.from('new')]]);
  });

  it('keeps the old text and frees the space when the disk fills', async () => {
    await files.writeText(PATH, 'old');
    disk.maxWriteBytes = 2;

    await expect(files.writeText(PATH, 'new text')).rejects.toThrow('No space left');

    expect(disk.files.size).toBe(1);
    expect(await files.readText(PATH)).toBe('old');
  });

  it.each(CRASH_POINTS)('has the old or the new text after a crash at change %i', async (index) => {
    await crashDuringReplacement(index);

    expect(['old', 'new']).toContain(await files.readText(PATH));
  });

  it.each(CRASH_POINTS)('accepts another write after a crash at change %i', async (index) => {
    await crashDuringReplacement(index);

    await files.writeText(PATH, 'third');

    expect(await files.readText(PATH)).toBe('third');
  });

  it('exposes no partial text after a crash during the first write', async () => {
    disk.remainingChangeCount = 3;
    await expect(files.writeText(PATH, 'new')).rejects.toThrow();
    disk.remainingChangeCount = Infinity;

    expect(await files.readText(PATH)).toBeNull();
  });
});

describe('appendText', () => {
  it('creates the directory and the file, then appends', async () => {
    await files.appendText('sessions/a.log', '1\n');
    await files.appendText('sessions/a.log', '2\n');

    expect(await files.readText('sessions/a.log')).toBe('1\n2\n');
  });

  it('rejects and closes its handle when the disk fills', async () => {
    disk.maxWriteBytes = 1;

    await expect(files.appendText('sessions/a.log', '12\n')).rejects.toThrow('No space left');

    expect(disk.openHandleCount).toBe(0);
  });
});

describe('deleteFile', () => {
  it('does nothing for a missing file', async () => {
    await expect(files.deleteFile(PATH)).resolves.toBeUndefined();
  });

  it.each(CRASH_POINTS)('leaves nothing of a write that crashed at change %i', async (index) => {
    await crashDuringReplacement(index);

    await files.deleteFile(PATH);

    expect(disk.files.size).toBe(0);
  });
});

describe('listFiles', () => {
  it('returns an empty list for a missing directory', async () => {
    expect(await files.listFiles('routes')).toEqual([]);
  });

  it('omits subdirectories', async () => {
    await files.writeText(PATH, 'abc');
    await files.writeText('routes/nested/b.json', 'abc');

    expect(await files.listFiles('routes')).toEqual([{ name: 'a.json', sizeBytes: 3 }]);
  });

  it.each(CRASH_POINTS)('lists the file once after a crash at change %i', async (index) => {
    await crashDuringReplacement(index);

    expect(await files.listFiles('routes')).toEqual([{ name: 'a.json', sizeBytes: 3 }]);
  });
});
