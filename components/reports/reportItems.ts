/** Converts the rows of each report to the cards that show them. */

import type { BadgeProps } from '@/components/ui/Badge';
import { WAIT_SOURCE_LABELS } from '@/constants/reportLabels';
import { findOverloads, formatKg, formatOverload } from '@/server/src/domain/mass';
import type {
  ChecklistRow,
  DriverWork,
  LoadGroup,
  LoadRow,
  MassRow,
  WaitGroup,
  WaitRow,
} from '@/services/api/generated/api.schemas';
import { formatDuration } from '@/utils/dateFormat';
import type { DateRange } from '@/utils/dateRange';
import { formatJobNumber } from '@/utils/jobFormat';
import { formatCount, joinDetails, joinWithAnd } from '@/utils/textFormat';
import type { ReportItem } from './ReportCard';
import { formatTotals } from './reportFormat';

type InstantFormatter = (instant: string) => string;

function getLoadBadge({ basis, isCorrected }: LoadRow): BadgeProps | null {
  if (basis !== 'delivered') return { tone: 'neutral', label: `Quantity as ${basis}` };
  return isCorrected ? { tone: 'warning', label: 'Corrected' } : null;
}

export function buildLoadItem(load: LoadRow, formatInstant: InstantFormatter): ReportItem {
  const products = joinWithAnd(load.lines.map((line) => line.product));
  return {
    id: load.id,
    href: `/allocator/jobs/${load.id}`,
    title: joinDetails(formatJobNumber(load), load.customer),
    value: formatTotals(load.lines),
    details: [
      joinDetails(products, load.docketNo && `docket ${load.docketNo}`),
      joinDetails(formatInstant(load.at), load.rego),
    ],
    badge: getLoadBadge(load),
  };
}

export function buildLoadGroupItem(
  group: LoadGroup,
  filterField: 'customer' | 'projectId',
  range: DateRange,
): ReportItem {
  const subject = group.name || 'No project';
  return {
    id: group.id,
    href: {
      pathname: '/allocator/reports/loads',
      params: { ...range, [filterField]: group.id, subject },
    },
    title: subject,
    value: formatTotals(group.totals),
    details: [formatCount(group.loadCount, 'load')],
  };
}

export function buildWaitItem(wait: WaitRow, formatInstant: InstantFormatter): ReportItem {
  return {
    id: wait.id,
    href: `/allocator/jobs/${wait.jobId}`,
    title: joinDetails(formatJobNumber(wait), wait.customer),
    value: formatDuration(wait.minutes),
    details: [
      joinDetails(formatInstant(wait.at), wait.driverName, WAIT_SOURCE_LABELS[wait.source]),
    ],
  };
}

export function buildWaitGroupItems(groups: WaitGroup[], range: DateRange): ReportItem[] {
  const maxMinutes = Math.max(1, ...groups.map((group) => group.totalMinutes));
  return groups.map(({ id, name, waitCount, totalMinutes, longestMinutes }) => {
    const subject = name || 'No location';
    return {
      id,
      href: { pathname: '/allocator/reports/waits', params: { ...range, locationId: id, subject } },
      title: subject,
      value: formatDuration(totalMinutes),
      ratio: totalMinutes / maxMinutes,
      details: [
        joinDetails(
          formatCount(waitCount, 'wait'),
          `average ${formatDuration(totalMinutes / waitCount)}`,
          `longest ${formatDuration(longestMinutes)}`,
        ),
      ],
    };
  });
}

export function buildDriverWorkItem(driver: DriverWork, range: DateRange): ReportItem {
  const { id, name, workMinutes, dayCount, regos, breachCount } = driver;
  return {
    id,
    href: {
      pathname: '/allocator/reports/work-rest/[driverId]',
      params: { ...range, driverId: id },
    },
    title: name,
    value: formatDuration(workMinutes),
    details: [joinDetails(formatCount(dayCount, 'day'), ...regos)],
    badge:
      breachCount > 0
        ? { tone: 'danger', label: formatCount(breachCount, 'breach', 'breaches') }
        : null,
  };
}

export function buildMassItem(record: MassRow, formatInstant: InstantFormatter): ReportItem {
  const { scheme, grossKg: limitKg } = record.limits;
  return {
    id: record.id,
    href: `/allocator/jobs/${record.jobId}`,
    title: joinDetails(record.rego, formatJobNumber(record)),
    value: formatKg(record.grossKg),
    details: [
      joinDetails(formatInstant(record.at), record.driverName),
      joinDetails(
        `${scheme.toUpperCase()} ${formatKg(limitKg)}`,
        record.axleKg.length === 0 && 'gross only',
      ),
      ...findOverloads(record, record.limits).map(formatOverload),
    ],
    badge: record.overLimit ? { tone: 'danger', label: 'Over limit' } : null,
  };
}

function getChecklistBadge({ result, failedPrompts }: ChecklistRow): BadgeProps {
  if (result === 'failed') return { tone: 'danger', label: 'Failed' };
  return failedPrompts.length > 0
    ? { tone: 'warning', label: 'Minor fault' }
    : { tone: 'success', label: 'Passed' };
}

function describeClearance(checklist: ChecklistRow, formatInstant: InstantFormatter): string {
  const { failedPrompts, clearedAt, clearedByName, clearanceNote } = checklist;
  if (failedPrompts.length === 0) return '';
  if (!clearedAt) return 'Not cleared yet';
  return joinDetails(`Cleared by ${clearedByName}`, formatInstant(clearedAt), clearanceNote);
}

export function buildChecklistItem(
  checklist: ChecklistRow,
  formatInstant: InstantFormatter,
): ReportItem {
  return {
    id: checklist.id,
    href: `/allocator/reports/checklists/${checklist.id}`,
    title: joinDetails(checklist.name, checklist.rego),
    value: getChecklistBadge(checklist),
    details: [
      joinDetails(
        formatInstant(checklist.at),
        checklist.driverName,
        checklist.jobNumber !== null && formatJobNumber(checklist),
      ),
      ...checklist.failedPrompts.map((prompt) => `Failed: ${prompt}`),
      describeClearance(checklist, formatInstant),
    ],
  };
}
