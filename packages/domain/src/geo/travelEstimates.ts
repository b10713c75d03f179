export type EstimatedTravelMode = 'walking' | 'driving';

/** Ratio of street distance to great-circle distance. */
const DETOUR_FACTOR = 1.3;
const WALKING_METERS_PER_MINUTE = 67;
const URBAN_DRIVING_METERS_PER_MINUTE = 420;
const RURAL_DRIVING_METERS_PER_MINUTE = 1_000;
const URBAN_DRIVING_METERS = 8_000;
const PARKING_MINUTES = 5;

/** Estimated door-to-door minutes with children for a great-circle `distanceMeters`; at least 1. */
export function estimateTravelMinutes(distanceMeters: number, mode: EstimatedTravelMode): number {
  const streetMeters = distanceMeters * DETOUR_FACTOR;
  if (mode === 'walking') return Math.max(1, Math.round(streetMeters / WALKING_METERS_PER_MINUTE));

  const urbanMeters = Math.min(streetMeters, URBAN_DRIVING_METERS);
  const urbanMinutes = urbanMeters / URBAN_DRIVING_METERS_PER_MINUTE;
  const ruralMinutes = (streetMeters - urbanMeters) / RURAL_DRIVING_METERS_PER_MINUTE;
  return Math.round(PARKING_MINUTES + urbanMinutes + ruralMinutes);
}
