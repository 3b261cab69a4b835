import { Platform } from 'react-native';
import type { TrackingStatus } from '@/services/tracking/taskRegistration';

const ALWAYS_OPTION = Platform.OS === 'ios' ? '“Always”' : '“Allow all the time”';

/** Why tracking is not running, and how the driver can start it. */
export const TRACKING_NOTICES: Record<
  Exclude<TrackingStatus, 'granted'>,
  { title: string; instruction: string }
> = {
  undetermined: {
    title: 'Turn on location',
    instruction: `Your phone asks twice. Allow location while using the app, then choose ${ALWAYS_OPTION}.`,
  },
  denied: {
    title: 'Location is not allowed',
    instruction: `In your phone's settings for Tareline, set Location to ${ALWAYS_OPTION}.`,
  },
  foreground_only: {
    title: 'Background location is off',
    instruction: `In your phone's settings for Tareline, set Location to ${ALWAYS_OPTION}, so it works with the screen locked.`,
  },
  approximate: {
    title: 'Precise location is off',
    instruction:
      "In your phone's settings for Tareline, open Location and turn on precise location.",
  },
  services_disabled: {
    title: "This phone's location is off",
    instruction: "Turn on Location in your phone's settings.",
  },
  start_failed: {
    title: "Location couldn't start",
    instruction:
      "This phone didn't let Tareline use location in the background. Check its settings for Tareline.",
  },
};
