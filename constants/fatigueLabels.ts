import type { FatigueEventKind, WorkStatus } from '@/server/src/domain/fatigueEvents';
import type { IconName } from './icons';
import type { Tone } from './theme';

export const FATIGUE_EVENT_LABELS: Record<FatigueEventKind, { title: string; icon: IconName }> = {
  work_start: { title: 'Shift started', icon: 'log-in-outline' },
  rest_start: { title: 'Rest started', icon: 'cafe-outline' },
  rest_end: { title: 'Rest ended', icon: 'play-outline' },
  work_end: { title: 'Shift ended', icon: 'log-out-outline' },
};

export const WORK_STATUS_BADGES: Record<WorkStatus, { label: string; tone: Tone }> = {
  working: { label: 'Working', tone: 'success' },
  resting: { label: 'Resting', tone: 'info' },
  off_shift: { label: 'Off shift', tone: 'neutral' },
};
