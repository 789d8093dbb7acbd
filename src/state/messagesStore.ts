import { createStore, type StoreApi } from 'zustand/vanilla';

export interface MessagesState {
  /** Oldest first. The app shows the first one. */
  queue: string[];
  /** Does nothing when the same text is already queued. */
  showMessage(text: string): void;
  dismissMessage(): void;
}

export type MessagesStore = StoreApi<MessagesState>;

export function createMessagesStore(): MessagesStore {
  return createStore<MessagesState>((set, get) => ({
    queue: [],
    showMessage(text) {
      if (!get().queue.includes(text)) set({ queue: [...get().queue, text] });
    },
    dismissMessage: () => set({ queue: get().queue.slice(1) }),
  }));
}
