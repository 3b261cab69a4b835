import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { useSessionState } from '@/hooks/session/useSession';
import { speakText } from '@/services/session/voice';

const SIGNED_IN_AREAS = ['driver', 'allocator', 'admin', '(shared)'];

/** Opens the screen of a tapped notification, and reads its text aloud. */
export function NotificationRouter(): null {
  const { session } = useSessionState();
  const [area = '', screenName]: string[] = useSegments();
  // A cold start redirects through / and /driver, and a redirect would replace the opened screen.
  const isReady = SIGNED_IN_AREAS.includes(area) && screenName !== undefined;

  useEffect(() => {
    if (!session || !isReady) return undefined;
    return session.services.notifications.subscribeToTaps(({ href, spokenText }) => {
      router.navigate(href);
      if (!spokenText) return;
      session.services.speech.stop();
      speakText(session, spokenText);
    });
  }, [session, isReady]);

  return null;
}
