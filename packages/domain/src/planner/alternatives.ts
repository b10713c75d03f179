import type { Coordinates, EstimatedTravelMode } from '../geo';
import type { PlaceSnapshot } from '../places';
import { toMinuteOfDay } from '../time';
import type { TripSettings, TripStop } from '../trips';
import { excludeRepeats, isIndoor, isMeal, type Candidate, type DayContext } from './candidates';
import type {
  IndoorAlternatives,
  OutdoorStop,
  PlannedDay,
  PlannedStop,
  StopAlternativesRequest,
} from './contracts';
import type { SearchArea } from './planItinerary';
import { listOpenIntervals } from './openIntervals';
import { rescheduleStops } from './scheduling';
import {
  getLegPenalty,
  getUnservedPenalty,
  getVarietyPenalty,
  rateCandidates,
  sortByUtility,
} from './utility';

const MAX_STOP_ALTERNATIVES = 5;
const MAX_INDOOR_ALTERNATIVES = 3;
const MIN_INDOOR_VISIT_MINUTES = 60;
const ALTERNATIVE_RADIUS_METERS: Record<EstimatedTravelMode, number> = { walking: 3_000, driving: 15_000 };

export function getAlternativesArea(origin: Coordinates, { travelMode }: TripSettings): SearchArea {
  return { origin, radiusMeters: ALTERNATIVE_RADIUS_METERS[travelMode] };
}

export function getReplacedStop({
  day,
  stopIndex,
}: Pick<StopAlternativesRequest, 'day' | 'stopIndex'>): PlannedStop {
  const stop = day.stops[stopIndex];
  if (stop === undefined) throw new RangeError(`day.stops has no index ${stopIndex}.`);
  return stop;
}

/** Versions of `day` with another place at `stopIndex`, best first. A meal is replaced only by a meal. */
export function listStopAlternatives(
  candidates: Candidate[],
  request: StopAlternativesRequest,
): PlannedDay[] {
  const { day, stopIndex, settings, children } = request;
  const { date, stops } = day;
  const replacedStop = getReplacedStop(request);
  const context = { date, settings, children };
  const places = stops.map(({ place }) => place);
  const otherPlaces = places.filter((_, index) => index !== stopIndex);
  const rankedCandidates = sortByUtility(
    rateCandidates(excludeRepeats(candidates, places), children).filter(
      ({ place }) => isMeal(place) === isMeal(replacedStop.place),
    ),
    (candidate) =>
      candidate.utility -
      getLegPenalty(replacedStop.place, candidate.place, settings.travelMode) -
      getVarietyPenalty(candidate.place, otherPlaces) -
      getUnservedPenalty([...otherPlaces, candidate.place], context),
  );

  const days: PlannedDay[] = [];
  for (const { place, getSchedule } of rankedCandidates) {
    const replacement = { ...replacedStop, place, schedule: getSchedule(date) };
    const swappedStops = stops.map((stop) => (stop === replacedStop ? replacement : stop));
    const rescheduledStops = rescheduleStops(swappedStops, context);
    if (rescheduledStops !== null) days.push({ ...day, stops: rescheduledStops });
    if (days.length === MAX_STOP_ALTERNATIVES) break;
  }
  return days;
}

/** The stops that are known not to be indoors. */
export function listOutdoorStops(stops: TripStop[]): TripStop[] {
  return stops.filter(({ place }) => place.absentAmenities.includes('indoor'));
}

function isOpenForStop(
  { place, getSchedule }: Candidate,
  { plannedTime }: OutdoorStop,
  date: string,
): boolean {
  return listOpenIntervals({ place, schedule: getSchedule(date) }, date).some(({ start, end }) => {
    const arrivalMinute = plannedTime === null ? start : toMinuteOfDay(plannedTime);
    return start <= arrivalMinute && arrivalMinute + MIN_INDOOR_VISIT_MINUTES <= end;
  });
}

/** Indoor activities near each stop. The stops choose in turn, so that the first does not take them all. */
export function listIndoorAlternatives(
  searches: { stop: OutdoorStop; candidates: Candidate[] }[],
  { date, settings, children }: DayContext,
): IndoorAlternatives[] {
  const results = searches.map(({ stop, candidates }) => {
    const places: PlaceSnapshot[] = [];
    const indoorCandidates = candidates.filter(({ place }) => isIndoor(place) && !isMeal(place));
    return { stop, places, candidates: rateCandidates(indoorCandidates, children) };
  });

  for (let rank = 0; rank < MAX_INDOOR_ALTERNATIVES; rank++) {
    for (const { stop, places, candidates } of results) {
      const offeredPlaces = results.flatMap((result) => result.places);
      const bestCandidate = sortByUtility(
        excludeRepeats(candidates, offeredPlaces),
        (candidate) =>
          candidate.utility -
          getLegPenalty(stop, candidate.place, settings.travelMode) -
          getVarietyPenalty(candidate.place, offeredPlaces),
      ).find((candidate) => isOpenForStop(candidate, stop, date));
      if (bestCandidate) places.push(bestCandidate.place);
    }
  }
  return results.map(({ stop: { stopId }, places }) => ({ stopId, places }));
}
