import { z } from 'zod';
import { useToday } from '../useClock';

const dateSchema = z.iso.date();

/** Returns `requestedDate` while it is a valid future date, and today otherwise. */
export function useBoardDate(requestedDate: string | undefined): string {
  const today = useToday();
  const date = dateSchema.safeParse(requestedDate).data;
  return date && date > today ? date : today;
}
