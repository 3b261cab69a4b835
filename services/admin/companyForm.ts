import { z } from 'zod';
import { findFatigueLimitProblems } from '@/server/src/domain/companySettings';
import { MINUTES_PER_HOUR } from '@/server/src/domain/time';
import type {
  CompanySettings,
  FatigueLimit,
  JobRequirements,
} from '@/services/api/generated/api.schemas';
import { addFieldProblems, createRequiredTextSchema } from './formFields';

const wholeNumberSchema = z
  .string()
  .trim()
  .regex(/^\d*$/, 'Use whole hours and minutes')
  .transform(Number);

const durationSchema = z
  .object({ hours: wholeNumberSchema, minutes: wholeNumberSchema })
  .transform(({ hours, minutes }, context) => {
    if (hours === 0 && minutes === 0) {
      context.addIssue({ code: 'custom', path: ['hours'], message: 'Enter hours or minutes' });
    }
    return hours * MINUTES_PER_HOUR + minutes;
  });

export const fatigueLimitFormSchema = z.object({
  periodMinutes: durationSchema,
  maxWorkMinutes: durationSchema,
  restMinutes: durationSchema,
  action: z.enum(['warn', 'block']),
});

export const companyFormSchema = z.object({
  name: createRequiredTextSchema("Enter the company's name"),
  timeZone: z.string(),
  fatigueLimits: z.array(fatigueLimitFormSchema).transform((limits, context) => {
    // A duration's problem goes on its first input, which can take the focus.
    const problems = findFatigueLimitProblems(limits).map(({ path, problem }) => ({
      path: [...path, 'hours'],
      problem,
    }));
    addFieldProblems(context, problems);
    return limits;
  }),
  defaultRequirements: z.custom<JobRequirements>(),
});

export type CompanyForm = z.input<typeof companyFormSchema>;

function splitDuration(totalMinutes: number): z.input<typeof durationSchema> {
  return {
    hours: String(Math.floor(totalMinutes / MINUTES_PER_HOUR)),
    minutes: String(totalMinutes % MINUTES_PER_HOUR),
  };
}

export function convertLimitToForm(limit: FatigueLimit): CompanyForm['fatigueLimits'][number] {
  return {
    periodMinutes: splitDuration(limit.periodMinutes),
    maxWorkMinutes: splitDuration(limit.maxWorkMinutes),
    restMinutes: splitDuration(limit.restMinutes),
    action: limit.action,
  };
}

export function convertCompanyToForm(settings: CompanySettings): CompanyForm {
  const { name, timeZone, fatigueLimits, defaultRequirements } = settings;
  return {
    name,
    timeZone,
    fatigueLimits: fatigueLimits.map(convertLimitToForm),
    defaultRequirements,
  };
}
