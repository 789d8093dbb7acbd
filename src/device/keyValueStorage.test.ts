import AsyncStorage from '@react-native-async-storage/async-storage';

import { createKeyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createKeyValueStorage();

beforeEach(() => AsyncStorage.clear());

describe('createKeyValueStorage', () => {
  it('returns only the entries with the prefix', async () => {
    await storage.setItem('routes/a', '1');
    await storage.setItem('areas/b', '2');

    expect(await storage.getEntries('routes/')).toEqual([['routes/a', '1']]);
  });

  it('returns no entries when no key has the prefix', async () => {
    expect(await storage.getEntries('routes/')).toEqual([]);
  });

  it('returns null for a removed item', async () => {
    await storage.setItem('settings', '1');

    await storage.removeItem('settings');

    expect(await storage.getItem('settings')).toBeNull();
  });
});
