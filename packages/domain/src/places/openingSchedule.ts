import { z } from 'zod';
import { addDays, localDateSchema, localTimeSchema, MINUTES_PER_DAY, toLocalTime } from '../time';

/** Whether a place is open at the time of the request. `daylight` is "Usually open in daylight". */
export const openStateSchema = z.object({
  status: z.enum(['open', 'closed', 'daylight', 'unknown']),
  /** The local time at which `status` changes, if that is within 24 hours. */
  changesAt: localTimeSchema.nullable(),
});
export type OpenState = z.infer<typeof openStateSchema>;

export const MAX_INTERVALS_PER_DAY = 12;

const minuteOfDaySchema = z.int().min(0).max(MINUTES_PER_DAY);

/** Minutes since local midnight. `end` is exclusive. */
export const openIntervalSchema = z.object({ start: minuteOfDaySchema, end: minuteOfDaySchema });
export type OpenInterval = z.infer<typeof openIntervalSchema>;

/** Opening hours expanded by the server. A date with no interval is closed; an absent date is unknown. */
export const openingScheduleSchema = z.object({
  source: z.enum(['hours', 'daylight']),
  intervalsByDate: z.record(localDateSchema, z.array(openIntervalSchema).max(MAX_INTERVALS_PER_DAY)),
});
export type OpeningSchedule = z.infer<typeof openingScheduleSchema>;

export const UNKNOWN_OPEN_STATE: OpenState = { status: 'unknown', changesAt: null };

export function isOpen({ status }: OpenState): boolean {
  return status === 'open' || status === 'daylight';
}

function toChangeTime(minuteOfChange: number | undefined, minuteOfDay: number): string | null {
  if (minuteOfChange === undefined || minuteOfChange - minuteOfDay >= MINUTES_PER_DAY) return null;
  return toLocalTime(minuteOfChange);
}

/** After dark, a place under the daylight rule is `unknown`: nothing states that it closes. */
export function getOpenStateAt(
  schedule: OpeningSchedule | null,
  localDate: string,
  minuteOfDay: number,
): OpenState {
  const intervals = schedule?.intervalsByDate[localDate];
  if (schedule === null || intervals === undefined) return UNKNOWN_OPEN_STATE;

  const [nextDayInterval] = schedule.intervalsByDate[addDays(localDate, 1)] ?? [];
  const interval = intervals.find(({ end }) => end > minuteOfDay);
  if (interval !== undefined && interval.start <= minuteOfDay) {
    const continuesPastMidnight = interval.end === MINUTES_PER_DAY && nextDayInterval?.start === 0;
    const closingMinute = continuesPastMidnight ? MINUTES_PER_DAY + nextDayInterval.end : interval.end;
    const status = schedule.source === 'daylight' ? 'daylight' : 'open';
    return { status, changesAt: toChangeTime(closingMinute, minuteOfDay) };
  }

  if (schedule.source === 'daylight') return UNKNOWN_OPEN_STATE;
  const openingMinute = interval?.start ?? (nextDayInterval && MINUTES_PER_DAY + nextDayInterval.start);
  return { status: 'closed', changesAt: toChangeTime(openingMinute, minuteOfDay) };
}
