import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { StandInFlag } from '@dev/stand-ins/StandInSystem';
import type { DocumentService, ExternalDocument } from '@services/documents';
import { disk, resetDisk } from '@test/fakes/fakeExpoFileSystem';

import { createDocumentService } from './documentService';

const mockLinking = {
  cachedUrl: null as string | null,
  listeners: new Set<(event: { url: string }) => void>(),
};

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/fakeExpoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLinking.cachedUrl,
  clearInitialURL: () => (mockLinking.cachedUrl = null),
  addEventListener(_name: string, listener: (event: { url: string }) => void) {
    mockLinking.listeners.add(listener);
    return { remove: () => mockLinking.listeners.delete(listener) };
  },
}));

const INBOX_URL = 'file:///app/Documents/Inbox/H%C3%BCtte%20S%C3%BCd.gpx';
const CONTENT_URL = 'content://mail.example/attachments/4711';

let isForeground: StandInFlag;
let service: DocumentService;

function watchDocuments(): ExternalDocument[] {
  const documents: ExternalDocument[] = [];
  service.watchOpenedDocuments((document) => documents.push(document));
  return documents;
}

/** A running app receives the event, then comes to the foreground. */
function openUrl(url: string): void {
  isForeground.setValue(false);
  mockLinking.cachedUrl = url;
  for (const listener of mockLinking.listeners) listener({ url });
  isForeground.setValue(true);
}

beforeEach(() => {
  resetDisk();
  disk.files.set(INBOX_URL, Buffer.from('<gpx/>'));
  disk.files.set(CONTENT_URL, Buffer.from('<gpx/>'));
  mockLinking.cachedUrl = null;
  mockLinking.listeners.clear();
  jest.replaceProperty(Platform, 'OS', 'ios');
  isForeground = new StandInFlag();
  service = createDocumentService(isForeground);
});

describe('pickDocument', () => {
  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await service.pickDocument()).toBeNull();
  });

  it('returns the name, size and bytes of the picked file', async () => {
    const assets = [{ uri: CONTENT_URL, name: 'Ridge.gpx', lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

    const document = await service.pickDocument();

    expect(document).toMatchObject({ name: 'Ridge.gpx', sizeBytes: 6 });
    expect(new TextDecoder().decode(await document?.readBytes())).toBe('<gpx/>');
  });
});

describe('watchOpenedDocuments', () => {
  it('delivers the file that launched the app, with its decoded name', () => {
    mockLinking.cachedUrl = INBOX_URL;

    expect(watchDocuments()).toMatchObject([{ name: 'Hütte Süd.gpx', sizeBytes: 6 }]);
  });

  it.each(['ios', 'android'] as const)('delivers a file once to a running %s app', (platform) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const documents = watchDocuments();

    openUrl(CONTENT_URL);

    expect(documents).toHaveLength(1);
  });

  it('delivers the file of a new Android activity, which sends no event', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    isForeground.setValue(false);
    const documents = watchDocuments();

    mockLinking.cachedUrl = CONTENT_URL;
    isForeground.setValue(true);

    expect(documents).toHaveLength(1);
  });

  it.each([
    [CONTENT_URL, null],
    ['content://storage.example/document/primary%3ADownload%2FRidge.GPX', 'Ridge.GPX'],
  ])('takes from %s the name %p', (url, name) => {
    mockLinking.cachedUrl = url;

    expect(watchDocuments()).toMatchObject([{ name }]);
  });

  it('ignores a link to a screen', () => {
    mockLinking.cachedUrl = 'duskline://settings';

    expect(watchDocuments()).toEqual([]);
  });

  it('reports a malformed URL when the file is read', async () => {
    mockLinking.cachedUrl = 'content://mail.example/%E0%A4%A';

    await expect(watchDocuments()[0]?.readBytes()).rejects.toThrow();
  });

  it('deletes the copy that iOS put in the inbox after reading it', async () => {
    mockLinking.cachedUrl = INBOX_URL;

    await watchDocuments()[0]?.readBytes();

    expect(disk.files.has(INBOX_URL)).toBe(false);
  });

  it("never deletes a file outside the app's own inbox", async () => {
    const url = 'file:///other-app/Documents/Inbox/Ridge.gpx';
    disk.files.set(url, Buffer.from('<gpx/>'));
    mockLinking.cachedUrl = url;

    await watchDocuments()[0]?.readBytes();

    expect(disk.files.has(url)).toBe(true);
  });
});
