import { createStore, type StoreApi } from 'zustand';

/** The conditions that the dev panel and the tests simulate. */
interface DevState {
  isOffline: boolean;
  clockOffsetMs: number;
  isCameraDenied: boolean;
  spokenTexts: string[];
}

export type DevStore = StoreApi<DevState>;

export function createDevStore(): DevStore {
  return createStore<DevState>(() => ({
    isOffline: false,
    clockOffsetMs: 0,
    isCameraDenied: false,
    spokenTexts: [],
  }));
}

export function advanceClock(store: DevStore, durationMs: number): void {
  store.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + durationMs }));
}
