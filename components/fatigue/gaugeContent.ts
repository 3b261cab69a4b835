import type { Fatigue } from '@/hooks/fatigue/useFatigue';
import { buildWorkIntervals, formatInstant } from '@/server/src/domain/fatigueIntervals';
import {
  describeBlock,
  describeRestProgress,
  formatHoursAndMinutes,
  formatRestLength,
  formatTimeAndDay,
  getDeadlineTone,
  getMinutesBetween,
  getRemainingMinutes,
  type FatigueTone,
} from '@/utils/fatigueFormat';

interface GaugeContent {
  value: string;
  caption: string;
  ratio: number;
  color: FatigueTone;
  summary: string;
}

const EMPTY_CONTENT: GaugeContent = {
  value: formatHoursAndMinutes(0),
  caption: 'worked so far',
  ratio: 0,
  color: 'success',
  summary: 'Your hours start with the pre-start',
};

function buildWorkContent(fatigue: Fatigue, workStartAt: string, timeZone: string): GaugeContent {
  const { restDueAt, blockedUntil, now } = fatigue;
  if (blockedUntil) {
    return {
      value: formatHoursAndMinutes(getRemainingMinutes(blockedUntil, now)),
      caption: 'of rest needed',
      ratio: 1,
      color: 'danger',
      summary: describeBlock({ ...fatigue, blockedUntil }, now, timeZone),
    };
  }
  const workedMinutes = getMinutesBetween(workStartAt, now);
  if (!restDueAt) {
    const value = formatHoursAndMinutes(workedMinutes);
    return { ...EMPTY_CONTENT, value, summary: 'Your company has set no limits' };
  }
  const isOverdue = restDueAt <= now;
  const dueTime = formatTimeAndDay(restDueAt, timeZone, now);
  return {
    value: formatHoursAndMinutes(
      isOverdue ? getMinutesBetween(restDueAt, now) : getRemainingMinutes(restDueAt, now),
    ),
    caption: isOverdue ? 'overdue for a rest' : 'until you must rest',
    ratio: isOverdue ? 1 : workedMinutes / getMinutesBetween(workStartAt, restDueAt),
    color: getDeadlineTone(restDueAt, now),
    summary: `${formatRestLength(fatigue.restMinutes)} rest due ${isOverdue ? 'now' : `by ${dueTime}`}`,
  };
}

/** The gauge counts down to the next rest while working, and up through a rest otherwise. */
export function buildGaugeContent(fatigue: Fatigue, timeZone: string): GaugeContent {
  const { currentRest, blockedUntil, status, events, now } = fatigue;
  if (currentRest) {
    const { startAt, completeAt } = currentRest;
    const restedMinutes = getMinutesBetween(startAt, now);
    const isBetweenShifts = status === 'off_shift' && !blockedUntil;
    return {
      value: formatHoursAndMinutes(restedMinutes),
      caption: 'of rest so far',
      ratio: restedMinutes / getMinutesBetween(startAt, completeAt),
      color: completeAt <= now ? 'success' : 'info',
      summary: isBetweenShifts
        ? 'Time off shift counts as rest'
        : describeRestProgress(completeAt, now, timeZone),
    };
  }
  const currentWork = buildWorkIntervals(events, now).at(-1);
  if (!currentWork) return EMPTY_CONTENT;
  return buildWorkContent(fatigue, formatInstant(currentWork.startMs), timeZone);
}
