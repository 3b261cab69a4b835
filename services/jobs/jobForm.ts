import { z } from 'zod';
import { NUMBER_ERROR_MESSAGES } from '@/constants/errorMessages';
import { canSetDriver, isWindowValid, pickJobPlan } from '@/server/src/domain/jobPlans';
import { MAX_QUANTITY } from '@/server/src/domain/limits';
import { parseTypedNumber } from '@/server/src/domain/numberParsing';
import type { Job, JobPlan, LoadLine, TypedLocation } from '@/services/api/generated/api.schemas';
import type { DocumentDraft } from '@/services/documents/documentDrafts';
import { addDays, parseInZone } from '@/utils/dateFormat';
import { createTypedNumberSchema } from '@/utils/formSchemas';
import { generateId } from '@/utils/ids';
import { formatNumber } from '@/utils/textFormat';

type LoadLineValues = Omit<LoadLine, 'plannedQty'> & { plannedQty: string };

/** A plan as it is typed: quantities are text, and the window is HH:mm in the company's time zone. */
export interface JobForm extends Omit<JobPlan, 'loadLines'> {
  loadLines: LoadLineValues[];
  loadCount: number;
  documents: DocumentDraft[];
  newLocations: TypedLocation[];
}

type TimeWindow = Pick<JobPlan, 'windowStart' | 'windowEnd'>;

export interface JobFormRules {
  /** The job that the form edits. */
  job?: Job;
  /** An allocator may leave a stop to be advised; a driver may not. */
  requiresStops?: boolean;
}

const NO_EXTRAS = { loadCount: 1, documents: [], newLocations: [] };

export function buildEmptyLoadLine(): LoadLineValues {
  return { id: generateId(), product: '', plannedQty: '', unit: 't' };
}

export function buildEmptyJobForm(
  defaults: Pick<JobPlan, 'driverId' | 'serviceDate' | 'requires'>,
): JobForm {
  return {
    ...defaults,
    ...NO_EXTRAS,
    customer: '',
    projectId: null,
    originId: null,
    destinationId: null,
    windowStart: null,
    windowEnd: null,
    notes: '',
    loadLines: [buildEmptyLoadLine()],
  };
}

export function convertPlanToForm(plan: JobPlan, timeZone: string): JobForm {
  const getLocalTime = (instant: string | null): string | null =>
    instant && parseInZone(instant, timeZone).toFormat('HH:mm');
  return {
    ...pickJobPlan(plan),
    ...NO_EXTRAS,
    windowStart: getLocalTime(plan.windowStart),
    windowEnd: getLocalTime(plan.windowEnd),
    loadLines: plan.loadLines.map((line) => ({ ...line, plannedQty: String(line.plannedQty) })),
  };
}

export function isOvernightWindow({ windowStart, windowEnd }: TimeWindow): boolean {
  return windowStart !== null && windowEnd !== null && windowEnd < windowStart;
}

function convertWindowToInstants(values: JobForm, timeZone: string): TimeWindow {
  const getInstant = (date: string, time: string | null): string | null =>
    time && parseInZone(`${date}T${time}`, timeZone).toJSDate().toISOString();
  const endDate = addDays(values.serviceDate, isOvernightWindow(values) ? 1 : 0);
  return {
    windowStart: getInstant(values.serviceDate, values.windowStart),
    windowEnd: getInstant(endDate, values.windowEnd),
  };
}

/** `values` must have passed the form's schema. */
export function convertFormToPlan(values: JobForm, timeZone: string): JobPlan {
  return pickJobPlan({
    ...values,
    ...convertWindowToInstants(values, timeZone),
    customer: values.customer.trim(),
    notes: values.notes.trim(),
    loadLines: values.loadLines.map((line) => ({
      ...line,
      product: line.product.trim(),
      plannedQty: createTypedNumberSchema(line.unit).parse(line.plannedQty),
    })),
  });
}

/** Keeps the job's own instants unless the window was edited, since HH:mm cannot express them all. */
export function convertEditToPlan(values: JobForm, job: JobPlan, timeZone: string): JobPlan {
  const plan = convertFormToPlan(values, timeZone);
  const { windowStart, windowEnd } = convertWindowToInstants(
    convertPlanToForm(job, timeZone),
    timeZone,
  );
  return plan.windowStart === windowStart && plan.windowEnd === windowEnd
    ? { ...plan, windowStart: job.windowStart, windowEnd: job.windowEnd }
    : plan;
}

function findQuantityError({ plannedQty, unit }: LoadLineValues): string | false {
  const result = parseTypedNumber(plannedQty, unit);
  if (result.error) return NUMBER_ERROR_MESSAGES[result.error];
  if (result.value === 0) return 'Enter more than 0';
  return result.value > MAX_QUANTITY && `Enter at most ${formatNumber(MAX_QUANTITY)}`;
}

/** Returns the message, or false, for each field path. */
function findFieldErrors(
  values: JobForm,
  timeZone: string,
  { job, requiresStops = false }: JobFormRules,
): Record<string, string | false> {
  const errors: Record<string, string | false> = {
    customer: values.customer.trim() === '' && 'Enter the customer',
    originId: requiresStops && !values.originId && 'Choose where you pick up',
    destinationId: requiresStops && !values.destinationId && 'Choose where you drop',
    driverId:
      job !== undefined &&
      !canSetDriver(job, values.driverId) &&
      "This job is finished, so its driver can't change",
    windowEnd:
      !isWindowValid(convertWindowToInstants(values, timeZone)) && 'Must be after the start',
  };
  for (const [index, line] of values.loadLines.entries()) {
    errors[`loadLines.${index}.product`] = line.product.trim() === '' && 'Enter the product';
    errors[`loadLines.${index}.plannedQty`] = findQuantityError(line);
  }
  return errors;
}

export function createJobFormSchema(
  timeZone: string,
  rules: JobFormRules,
): z.ZodType<JobForm, JobForm> {
  return z.custom<JobForm>().superRefine((values, context) => {
    for (const [path, message] of Object.entries(findFieldErrors(values, timeZone, rules))) {
      if (message) context.addIssue({ code: 'custom', path: path.split('.'), message });
    }
  });
}
