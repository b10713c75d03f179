import { z } from 'zod';
import { localDateSchema, localTimeSchema, MINUTES_PER_DAY } from '../time';

/** Whether a place is open at the time of the request. `daylight` is "Usually open in daylight". */
export const openStateSchema = z.object({
  status: z.enum(['open', 'closed', 'daylight', 'unknown']),
  /** The local time at which `status` changes, if that is within 24 hours. */
  changesAt: localTimeSchema.nullable(),
});
export type OpenState = z.infer<typeof openStateSchema>;

const minuteOfDaySchema = z.int().min(0).max(MINUTES_PER_DAY);

/** Minutes since local midnight. `end` is exclusive. */
export const openIntervalSchema = z.object({ start: minuteOfDaySchema, end: minuteOfDaySchema });
export type OpenInterval = z.infer<typeof openIntervalSchema>;

/** Opening hours expanded by the server. A date with no interval is closed; an absent date is unknown. */
export const openingScheduleSchema = z.object({
  source: z.enum(['hours', 'daylight']),
  intervalsByDate: z.record(localDateSchema, z.array(openIntervalSchema).max(12)),
});
export type OpeningSchedule = z.infer<typeof openingScheduleSchema>;
