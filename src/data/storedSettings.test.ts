import { readFileSync } from 'node:fs';

import { DEFAULT_SETTINGS } from '@core/models/settings';
import { createTestServices } from '@test/fakes/createTestServices';

import { createMapPreferencesRepository } from './mapPreferencesRepository';
import { createSettingsRepository } from './settingsRepository';

function createStorage(key: string, text: string) {
  const { storage } = createTestServices();
  storage.entries.set(key, text);
  return storage;
}

it('opens version 1 settings', async () => {
  const storage = createStorage('settings', readFileSync('test/fixtures/settings-v1.json', 'utf8'));

  const { value } = await createSettingsRepository(storage).load();

  expect(value).toMatchObject({ units: 'imperial', baseSpeedKmh: 3.5, sunsetMarginMin: 90 });
});

it('opens version 1 map preferences', async () => {
  const storage = createStorage('map', readFileSync('test/fixtures/map-v1.json', 'utf8'));

  const { value } = await createMapPreferencesRepository(storage).load();

  expect(value).toMatchObject({ styleName: 'satellite', lastCamera: { zoom: 13.2 } });
});

it.each(['', '{"version":1', 'null', '{"version":2,"data":{}}', '{"version":1,"data":{}}'])(
  'reports the stored text %j as unreadable',
  async (text) => {
    const repository = createSettingsRepository(createStorage('settings', text));

    expect(await repository.load()).toEqual({ value: null, isUnreadable: true });
  },
);

it('keeps a copy of unreadable text when it saves over it', async () => {
  const storage = createStorage('settings', '{"version":2}');
  const repository = createSettingsRepository(storage);
  await repository.load();

  await repository.save(DEFAULT_SETTINGS);

  expect(await storage.getItem('unreadable/settings')).toBe('{"version":2}');
});

it('does not save over text that it can neither read nor copy', async () => {
  const storage = createStorage('settings', 'stored text');
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));
  const repository = createSettingsRepository(storage);
  await repository.load();

  await expect(repository.save(DEFAULT_SETTINGS)).rejects.toThrow();

  expect(storage.entries.get('settings')).toBe('stored text');
});
