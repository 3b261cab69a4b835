import { createStore } from 'zustand';

export function createFakeLifecycle() {
  const store = createStore(() => true);
  return {
    isForeground: store.getState,
    setForeground: store.setState,
    subscribe: store.subscribe,
    openSystemSettings: jest.fn(async () => undefined),
  };
}
