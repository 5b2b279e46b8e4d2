import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';

/** Formats an instant in the viewer's time zone, or a `YYYY-MM-DD` date as that same day. */
export function formatDate(value: string, pattern = "d 'de' MMMM 'de' yyyy"): string {
  return format(parseISO(value), pattern, { locale: es });
}

export function formatRelativeTime(instant: string, now = new Date()): string {
  const date = parseISO(instant);
  const elapsedMinutes = differenceInMinutes(now, date);
  const elapsedDays = differenceInCalendarDays(now, date);
  if (elapsedMinutes < 1) return 'ahora';
  if (elapsedMinutes < 60) return `hace ${elapsedMinutes} min`;
  if (elapsedMinutes < 24 * 60) return `hace ${Math.floor(elapsedMinutes / 60)} h`;
  if (elapsedDays <= 1) return 'ayer';
  if (elapsedDays < 7) return `hace ${elapsedDays} días`;
  return formatDate(instant, date.getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy');
}
