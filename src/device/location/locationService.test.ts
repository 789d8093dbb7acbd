import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { TrackPoint } from '@core/models/session';

import { createLocationService } from './locationService';
import { defineLocationTask } from './locationTask';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const library = jest.mocked(Location);
const service = createLocationService();

/** At the Gotthard Pass, the geoid is 50 m above the ellipsoid. */
function createLocation(coords: Partial<Location.LocationObjectCoords>): Location.LocationObject {
  const defaults = { latitude: 46.55, longitude: 8.56, altitude: 1650, heading: 0, speed: 0 };
  return {
    timestamp: 1000.4,
    coords: { ...defaults, accuracy: 8, altitudeAccuracy: 5, ...coords },
  };
}

async function deliverToWatcher(location: Location.LocationObject): Promise<TrackPoint[]> {
  const fixes: TrackPoint[] = [];
  service.watchPosition((fix) => fixes.push(fix));
  library.watchPositionAsync.mock.lastCall?.[1](location);
  return fixes;
}

async function deliverToTask(location: Location.LocationObject | null): Promise<TrackPoint[]> {
  const fixes: TrackPoint[] = [];
  defineLocationTask(async (batch) => {
    await new Promise(setImmediate);
    fixes.push(...batch);
  });
  const data = location && { locations: [location] };
  await jest.mocked(defineTask).mock.lastCall?.[1]({ data } as never);
  return fixes;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  library.hasServicesEnabledAsync.mockResolvedValue(true);
  library.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
  library.watchHeadingAsync.mockResolvedValue({ remove: jest.fn() });
});

describe('fixes', () => {
  it.each<['ios' | 'android', 'task' | 'watcher', number]>([
    ['android', 'watcher', 1600],
    ['android', 'task', 1600],
    ['ios', 'task', 1600],
    ['ios', 'watcher', 1650],
  ])('converts 1,650 m from the %s %s to %i m', async (platform, source, expectedM) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const deliver = source === 'task' ? deliverToTask : deliverToWatcher;

    const [fix] = await deliver(createLocation({}));

    expect(fix?.ele).toBeCloseTo(expectedM, 0);
  });

  it.each<['ios' | 'android', Partial<Location.LocationObjectCoords>]>([
    ['android', { altitude: 0, altitudeAccuracy: 0 }],
    ['ios', { altitude: 12, altitudeAccuracy: -1 }],
  ])('has no elevation when %s marks the altitude as missing', async (os, coords) => {
    jest.replaceProperty(Platform, 'OS', os);

    expect(await deliverToTask(createLocation(coords))).toEqual([
      { t: 1000, lat: 46.55, lon: 8.56, acc: 8 },
    ]);
  });

  it('drops a location that iOS marks as invalid', async () => {
    expect(await deliverToWatcher(createLocation({ accuracy: -1 }))).toEqual([]);
  });

  it('ignores a task run that reports an error', async () => {
    expect(await deliverToTask(null)).toEqual([]);
  });
});

describe('getAccess', () => {
  it.each([
    [{ status: 'granted', android: { accuracy: 'fine' } }, 'granted'],
    [{ status: 'granted', android: { accuracy: 'coarse' } }, 'approximate'],
    [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ status: 'denied', canAskAgain: false, ios: { accuracy: 'reduced' } }, 'denied'],
    [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  ])('maps %j to %s', async (response, expected) => {
    library.getForegroundPermissionsAsync.mockResolvedValue(response as never);

    expect(await service.getAccess()).toBe(expected);
  });

  it('is disabled when location services are off', async () => {
    library.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' } as never);
    library.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await service.getAccess()).toBe('disabled');
  });
});

describe('watches', () => {
  it('stops GPS when the caller unsubscribes before the watch has started', async () => {
    const remove = jest.fn();
    library.watchPositionAsync.mockResolvedValue({ remove });

    service.watchPosition(jest.fn())();
    await new Promise(setImmediate);

    expect(remove).toHaveBeenCalledTimes(1);
  });

  it('uses the magnetic heading when the true heading is unavailable', () => {
    const listener = jest.fn();
    service.watchHeading(listener);

    library.watchHeadingAsync.mock.lastCall?.[0]({ trueHeading: -1, magHeading: 90, accuracy: 3 });

    expect(listener).toHaveBeenCalledWith(90);
  });
});

describe('background updates', () => {
  it('starts the defined task so that a stationary, locked phone keeps reporting', async () => {
    defineLocationTask(async () => undefined);

    await service.startBackgroundUpdates();

    expect(library.startLocationUpdatesAsync).toHaveBeenCalledWith(
      jest.mocked(defineTask).mock.lastCall?.[0] ?? '',
      expect.objectContaining({
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: expect.anything(),
      }),
    );
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with a started task %p, stops it %i times', async (hasStarted, callCount) => {
    library.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

    await service.stopBackgroundUpdates();

    expect(library.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
  });
});
