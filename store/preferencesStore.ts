import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

/** Preferences of the phone, shared by everyone who signs in on it. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
}

export function createPreferencesStore(storage: StateStorage): StoreApi<Preferences> {
  return createStore(
    persist<Preferences>(() => ({ appearance: 'system' }), {
      name: 'preferences',
      storage: createJSONStorage(() => storage),
    }),
  );
}
