import type { ReportName } from '@/server/src/domain/reports';
import type { IconName } from './icons';

export const REPORT_LABELS: Record<ReportName, { title: string; detail: string; icon: IconName }> =
  {
    loads: {
      title: 'Loads for invoicing',
      detail: 'Totals by customer or project',
      icon: 'receipt-outline',
    },
    waits: {
      title: 'Waiting time',
      detail: 'Time on site at each location',
      icon: 'hourglass-outline',
    },
    'work-rest': {
      title: 'Work and rest',
      detail: 'Daily and weekly hours, and breaches',
      icon: 'time-outline',
    },
    mass: {
      title: 'Mass register',
      detail: 'Every weighing against its limits',
      icon: 'speedometer-outline',
    },
    checklists: {
      title: 'Checklist register',
      detail: 'Results, faults and who cleared them',
      icon: 'clipboard-outline',
    },
  };

export const WAIT_SOURCE_LABELS = { gps: 'GPS', manual: 'Manual' };

export const STOP_QUANTITY_LABELS = { pickup: 'Loaded', drop: 'Delivered' };
