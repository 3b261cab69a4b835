import { router } from 'expo-router';

/** A screen opened from a link or a notification has nothing behind it, so it returns home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function returnToRun(): void {
  router.dismissTo('/driver/run');
}
