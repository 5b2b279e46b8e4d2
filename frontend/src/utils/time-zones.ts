// date-fns-tz reads offsets through Intl.DateTimeFormat#formatToParts, which Hermes implements.
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import { formatDate } from './dates';

const WALL_CLOCK_FORMAT: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};

export interface WallClockTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

export function convertToWallClock(instant: string | Date, timeZone: string): WallClockTime {
  const parts = new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_FORMAT, timeZone }).formatToParts(
    new Date(instant),
  );
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function convertToInstant({ date, time }: WallClockTime, timeZone: string): string {
  return fromZonedTime(`${date}T${time}`, timeZone).toISOString();
}

export function isSameWallClock(instant: string, timeZone: string): boolean {
  const { date, time } = convertToWallClock(instant, timeZone);
  return formatDate(instant, 'yyyy-MM-dd HH:mm') === `${date} ${time}`;
}

/** The time of day for the viewer, followed by the school's where the two differ. */
export function formatScheduledTime(instant: string, schoolTimeZone: string): string {
  const viewerTime = formatDate(instant, 'HH:mm');
  if (isSameWallClock(instant, schoolTimeZone)) return viewerTime;
  return `${viewerTime} tu hora (${convertToWallClock(instant, schoolTimeZone).time} en el colegio)`;
}
