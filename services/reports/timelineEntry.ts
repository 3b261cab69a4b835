import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { Records } from '@/services/sync/records';

export interface TimelineEntry {
  id: string;
  at: string;
  authorId: string;
  icon: IconName;
  tone: Tone;
  title: string;
  /** One line each. Null lines are skipped. */
  details: (string | null)[];
}

export interface TimelineContext {
  records: Pick<Records, 'locations' | 'projects' | 'users'>;
  timeZone: string;
}
