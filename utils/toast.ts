import Toast from 'react-native-toast-message';

export type ToastTone = 'success' | 'info' | 'warning' | 'danger';

export function showToast(tone: ToastTone, title: string, message?: string): void {
  Toast.show({ type: tone, text1: title, text2: message });
}

export function showSaveFailure(): void {
  showToast('danger', "Couldn't save on this phone", 'Free up some storage, then try again.');
}
