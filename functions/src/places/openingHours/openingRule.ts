import type { Coordinates } from '@kinroam/domain/geo';
import { applyCorrections, type Category, type Place } from '@kinroam/domain/places';

/** Everything that determines a schedule. Neighbouring places with the same hours have equal rules. */
export interface OpeningRule extends Coordinates {
  /** OpenStreetMap `opening_hours` syntax, or null for the daylight rule. */
  openingHours: string | null;
  timeZone: string;
  /** Selects the public holidays. Empty when the hours name none, so that countries share parsed hours. */
  countryCode: string;
}

const DAYLIGHT_CATEGORIES: Category[] = ['playground', 'park', 'beach'];
const HOLIDAY_PATTERN = /\bPH\b/i;

/** Half a degree moves sunrise and sunset by about a minute. */
function roundToHalfDegree(degrees: number): number {
  return Math.round(degrees * 2) / 2;
}

/** Null when the place has no hours and the daylight rule does not apply. */
export function getOpeningRule(place: Place): OpeningRule | null {
  const { openingHours, timeZone, countryCode, category, lat, lng } = applyCorrections(place);
  if (openingHours === null && !DAYLIGHT_CATEGORIES.includes(category)) return null;
  return {
    openingHours,
    timeZone,
    countryCode: HOLIDAY_PATTERN.test(openingHours ?? '') ? countryCode : '',
    lat: roundToHalfDegree(lat),
    lng: roundToHalfDegree(lng),
  };
}
