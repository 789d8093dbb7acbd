import { redirectSystemPath } from '../../app/+native-intent';

describe('redirectSystemPath', () => {
  it.each(['content://mail.example/attachments/4711', 'file:///app/Documents/Inbox/Ridge.gpx'])(
    'opens Routes for the document %s',
    (path) => {
      expect(redirectSystemPath({ path })).toBe('/routes');
    },
  );

  it('keeps a link to a screen', () => {
    expect(redirectSystemPath({ path: 'duskline://settings' })).toBe('duskline://settings');
  });
});
