import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const SUGGESTED_DURATION_DAYS = 30;

/** `SUGGESTED_DURATION_DAYS` after `startDate`, or after today; both are `YYYY-MM-DD`. */
export function suggestExpiryDate(startDate?: string): string {
  const start = startDate ? parseISO(startDate) : new Date();
  return format(addDays(start, SUGGESTED_DURATION_DAYS), 'yyyy-MM-dd');
}
