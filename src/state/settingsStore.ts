import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings } from '@core/models/settings';
import { createSettingsRepository } from '@data/settingsRepository';
import type { Services } from '@services/services';

import type { MessagesStore } from './messagesStore';

export interface SettingsState {
  settings: Settings;
  load(): Promise<void>;
  /** Applies the change at once. A failed write is reported, and the change stays in effect. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(
  services: Pick<Services, 'storage'>,
  { messages }: { messages: MessagesStore },
): SettingsStore {
  const repository = createSettingsRepository(services.storage);
  const { showMessage } = messages.getState();

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    async load() {
      const { value, isUnreadable } = await repository.load();
      if (value) set({ settings: value });
      if (isUnreadable) showMessage('Your settings could not be read, so the defaults apply.');
    },
    async updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      try {
        await repository.save(settings);
      } catch {
        showMessage('This setting could not be saved. Free some space on your phone.');
      }
    },
  }));
}
