import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification } from '@services/notifications';

import { createNotificationService } from './notificationService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const SUNSET: LocalNotification = { id: 'sunset', title: 'Sunset', body: 'At 19:31' };

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

describe('createNotificationService', () => {
  it('shows and sounds a notification that arrives in the foreground', async () => {
    createNotificationService();

    const handler = library.setNotificationHandler.mock.lastCall?.[0];

    expect(await handler?.handleNotification({} as never)).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });

  it('sends through a vibrating channel of high importance', async () => {
    await createNotificationService().sendNow(SUNSET);

    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
      'sunset',
      expect.objectContaining({ importance: 6, enableVibrate: true }),
    );
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({ identifier: 'sunset', trigger: { channelId: 'sunset' } }),
    );
  });

  it('cancels the scheduled notification that an immediate one replaces', async () => {
    await createNotificationService().sendNow(SUNSET);

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('sunset');
  });

  it('schedules a time-sensitive notification under its id', async () => {
    await createNotificationService().schedule(SUNSET, 5000);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'sunset',
      content: {
        title: 'Sunset',
        body: 'At 19:31',
        sound: true,
        interruptionLevel: 'timeSensitive',
      },
      trigger: { type: 'date', date: 5000, channelId: 'sunset' },
    });
  });

  it.each<[LocalNotification['id'], boolean]>([
    ['sunset', true],
    ['off-route', false],
  ])('reports %s as scheduled: %p', async (id, expected) => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'sunset' } as never,
    ]);

    expect(await createNotificationService().isScheduled(id)).toBe(expected);
  });

  it('reports undetermined before the first prompt, which Android 13 calls denied', async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true } as never);

    expect(await createNotificationService().getPermission()).toBe('undetermined');
  });
});
