import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { es } from 'date-fns/locale/es';

import type { AppContext } from '#context';

export function formatSchoolTime(
  { config }: AppContext,
  instant: Date | string,
  pattern: string,
): string {
  return format(instant, pattern, { locale: es, in: tz(config.SCHOOL_TIME_ZONE) });
}

export function getCurrentYear(context: AppContext): number {
  return Number(formatSchoolTime(context, context.clock.now(), 'yyyy'));
}
