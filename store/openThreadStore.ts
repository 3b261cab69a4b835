import { createStore, type StoreApi } from 'zustand';

/** The message thread that is on screen, whose new messages need no notification. */
export type OpenThreadStore = StoreApi<{ threadDriverId: string | null }>;

export function createOpenThreadStore(): OpenThreadStore {
  return createStore<{ threadDriverId: string | null }>(() => ({ threadDriverId: null }));
}
