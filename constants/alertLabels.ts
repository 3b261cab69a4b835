import type { AlertKind, AlertPriority } from '@/services/api/generated/api.schemas';
import type { IconName } from './icons';
import type { Tone } from './theme';

export const ALERT_KIND_LABELS: Record<AlertKind, { title: string; icon: IconName }> = {
  failed_checklist: { title: 'Failed checklist', icon: 'clipboard-outline' },
  quantity_variance: { title: 'Quantity differs', icon: 'cube-outline' },
  unit_change: { title: 'Unit changed', icon: 'swap-horizontal-outline' },
  duplicate_docket: { title: 'Duplicate docket', icon: 'receipt-outline' },
  over_mass: { title: 'Over mass', icon: 'speedometer-outline' },
  fatigue_breach: { title: 'Fatigue breach', icon: 'time-outline' },
  reported_problem: { title: 'Problem reported', icon: 'megaphone-outline' },
  sync_conflict: { title: 'Offline conflict', icon: 'git-compare-outline' },
};

export const ALERT_PRIORITY_BADGES: Record<AlertPriority, { label: string; tone: Tone }> = {
  high: { label: 'Urgent', tone: 'danger' },
  normal: { label: 'Check', tone: 'warning' },
  low: { label: 'Minor', tone: 'neutral' },
};
