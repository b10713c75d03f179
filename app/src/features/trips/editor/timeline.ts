import {
  estimateTravelLeg,
  getNapIndex,
  getOutOfOrderStopIds,
  listDayStops,
  type TravelLeg,
  type Trip,
  type TripSettings,
  type TripStop,
} from '@kinroam/domain/trips';
import { t } from 'i18next';

/** Everything that one row of a day shows. A row renders again only when this differs. */
export interface TimelineItem {
  stop: TripStop;
  index: number;
  warnings: string[];
  /** The way to the next stop. */
  nextLeg: TravelLeg | null;
  /** The nap, when it comes just before this stop. */
  napBefore: TripSettings['napWindow'];
  /** The nap, when this is the last stop and the nap follows it. */
  napAfter: TripSettings['napWindow'];
}

export function buildTimeline(
  trip: Trip,
  dayIndex: number | null,
  warningsByStopId: Record<string, string[]>,
): TimelineItem[] {
  const stops = listDayStops(trip, dayIndex);
  const isScheduled = dayIndex !== null;
  const { napWindow, travelMode } = trip.settings;
  const napIndex = isScheduled && napWindow ? getNapIndex(stops, napWindow.start) : null;
  const outOfOrderStopIds = getOutOfOrderStopIds(isScheduled ? stops : []);

  return stops.map((stop, index) => {
    const nextStop = stops[index + 1];
    const orderWarnings = outOfOrderStopIds.has(stop.id) ? [t('trips.stop.timeOutOfOrder')] : [];
    return {
      stop,
      index,
      warnings: [...orderWarnings, ...(warningsByStopId[stop.id] ?? [])],
      nextLeg: isScheduled && nextStop ? estimateTravelLeg(stop.place, nextStop.place, travelMode) : null,
      napBefore: index === napIndex ? napWindow : null,
      napAfter: !nextStop && napIndex === stops.length ? napWindow : null,
    };
  });
}
