import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { disk, resetDisk } from '@test/fakes/fakeExpoFileSystem';

import { createSharingService } from './sharingService';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/fakeExpoFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT_URI = 'file:///app/Caches/exports/Ridge.gpx';
const sharing = createSharingService();

beforeEach(resetDisk);

describe('createSharingService', () => {
  it('shares text as the message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await sharing.shareText('My position');

    expect(share).toHaveBeenCalledWith({ message: 'My position' });
  });

  it('shares a GPX as a local file with its MIME type', async () => {
    await sharing.shareGpxFile('Ridge.gpx', '<gpx/>');

    expect(shareAsync).toHaveBeenLastCalledWith(
      EXPORT_URI,
      expect.objectContaining({ mimeType: 'application/gpx+xml' }),
    );
  });

  it('replaces an earlier export of the same name', async () => {
    await sharing.shareGpxFile('Ridge.gpx', '<gpx>first</gpx>');

    await sharing.shareGpxFile('Ridge.gpx', '<gpx/>');

    expect(disk.files.get(EXPORT_URI)?.toString()).toBe('<gpx/>');
  });
});
