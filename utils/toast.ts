import { createStore } from 'zustand';

const TOAST_DURATION_MS = 4000;

export type ToastTone = 'success' | 'info' | 'warning' | 'danger';

interface ToastState {
  toast: { tone: ToastTone; title: string; message?: string; expiresAtMs: number } | null;
  /** One ToastHost for each native window. The last is the top-most, and shows the toast. */
  hostIds: string[];
}

export const toastStore = createStore<ToastState>(() => ({ toast: null, hostIds: [] }));

/** Returns the function that unregisters the host. The toast ends with the last host. */
export function registerToastHost(hostId: string): () => void {
  toastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    toastStore.setState(({ toast, hostIds }) => ({
      toast: hostIds.length > 1 ? toast : null,
      hostIds: hostIds.filter((id) => id !== hostId),
    }));
}

/** Does nothing in a background task, where no host is mounted. */
export function showToast(tone: ToastTone, title: string, message?: string): void {
  if (toastStore.getState().hostIds.length === 0) return;
  const expiresAtMs = Date.now() + TOAST_DURATION_MS;
  toastStore.setState({ toast: { tone, title, message, expiresAtMs } });
}

export function showSaveFailure(): void {
  showToast('danger', "Couldn't save on this phone", 'Free up some storage, then try again.');
}
