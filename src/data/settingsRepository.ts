import { settingsSchema, type Settings } from '@core/models/settings';
import type { KeyValueStorage } from '@services/storage';

import { createStoredValue, type StoredValue } from './storedValue';
import { defineVersionedFormat } from './versionedJson';

export function createSettingsRepository(storage: KeyValueStorage): StoredValue<Settings> {
  return createStoredValue(storage, 'settings', defineVersionedFormat(1, settingsSchema));
}
