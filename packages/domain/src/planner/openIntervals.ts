import type { Category, OpenInterval, PlaceSnapshot } from '../places';
import { toMinuteOfDay } from '../time';
import { isIndoor } from './candidates';
import type { UntimedStop } from './contracts';

const USUAL_INTERVALS: OpenInterval[] = [{ start: toMinuteOfDay('10:00'), end: toMinuteOfDay('17:00') }];
/** As `Date.getUTCDay` numbers them: Sunday is 0. */
const USUAL_CLOSING_WEEKDAYS: Partial<Record<Category, number>> = { library: 0, museum: 1 };

const MAX_TROPICAL_LATITUDE = 30;
const NORTHERN_SUMMER_MONTHS = ['06', '07', '08'];
const SOUTHERN_SUMMER_MONTHS = ['12', '01', '02'];

/** Outside the tropics, a pool that may be in the open air is planned only in summer. */
function isInSeason(place: PlaceSnapshot, date: string): boolean {
  if (place.category !== 'swimming' || isIndoor(place)) return true;
  if (Math.abs(place.lat) <= MAX_TROPICAL_LATITUDE) return true;
  return (place.lat > 0 ? NORTHERN_SUMMER_MONTHS : SOUTHERN_SUMMER_MONTHS).includes(date.slice(5, 7));
}

/** When a visit may be planned. A place with unknown hours is planned only when most such places are open. */
export function listOpenIntervals({ place, schedule }: UntimedStop, date: string): OpenInterval[] {
  if (!isInSeason(place, date)) return [];
  const knownIntervals = schedule?.intervalsByDate[date];
  if (knownIntervals !== undefined) return knownIntervals;
  return USUAL_CLOSING_WEEKDAYS[place.category] === new Date(date).getUTCDay() ? [] : USUAL_INTERVALS;
}
