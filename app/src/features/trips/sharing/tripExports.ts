import { createKmlFile, type ExportedFile, type Placemark } from '@kinroam/domain/exports';
import { createPlaceUrl } from '@kinroam/domain/google-maps';
import type { PlaceSnapshot } from '@kinroam/domain/places';
import { listDayIndexes, listDayStops, type Trip, type TripStop } from '@kinroam/domain/trips';
import { t } from 'i18next';
import { formatLocalTime } from '../../../format/dates';
import { joinDetails } from '../../../format/lists';
import { formatDayTitle, formatTripSummary } from '../formatTrip';

function formatStopText({ place, plannedTime, note }: TripStop, index: number): string {
  const heading = joinDetails([plannedTime && formatLocalTime(plannedTime), place.name]);
  return [`${index + 1}. ${heading}`, note, createPlaceUrl(place)].filter(Boolean).join('\n');
}

export function formatTripText(trip: Trip): string {
  const dayTexts = listDayIndexes(trip).flatMap((dayIndex) => {
    const stopTexts = listDayStops(trip, dayIndex).map(formatStopText);
    return stopTexts.length === 0 ? [] : [[formatDayTitle(trip, dayIndex), ...stopTexts].join('\n')];
  });
  return [`${trip.title}\n${formatTripSummary(trip)}`, ...dayTexts].join('\n\n');
}

function toPlacemark({ name, lat, lng, category }: PlaceSnapshot, fields: Placemark['fields']): Placemark {
  const categoryField = { [t('trips.share.fields.category')]: t(`vocabulary.categories.${category}`) };
  return { name, lat, lng, fields: { ...fields, ...categoryField } };
}

export function createTripKmlFile(trip: Trip): ExportedFile {
  const stops = listDayIndexes(trip).flatMap((dayIndex) => listDayStops(trip, dayIndex));
  const placemarks = stops.map(({ place, dayIndex, plannedTime, note }) =>
    toPlacemark(place, {
      [t('trips.share.fields.day')]: formatDayTitle(trip, dayIndex),
      [t('trips.share.fields.time')]: plannedTime === null ? '' : formatLocalTime(plannedTime),
      [t('trips.share.fields.note')]: note,
    }),
  );
  return createKmlFile(trip.title, placemarks);
}

export function createSavedPlacesKmlFile(places: PlaceSnapshot[]): ExportedFile {
  return createKmlFile(
    t('trips.share.savedPlacesTitle'),
    places.map((place) => toPlacemark(place, {})),
  );
}
