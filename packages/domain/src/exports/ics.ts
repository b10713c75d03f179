import ICAL from 'ical.js';
import { addDays } from '../time';
import { listDayStops, listTripDates, type Trip, type TripStop } from '../trips';
import { toExportText, toFileName, type ExportedFile } from './exportedFile';

/** A jCal (RFC 7265) property: name, parameters, value type, value. */
type Property = [string, object, string, string | number[]];

const STOP_DURATION = 'PT1H';

function createProperty(name: string, type: string, value: string | number[]): Property {
  return [name, {}, type, value];
}

function createTextProperty(name: string, text: string): Property {
  return createProperty(name, 'text', toExportText(text));
}

function listAllDayProperties(startDate: string, endDate: string): Property[] {
  return [createProperty('dtstart', 'date', startDate), createProperty('dtend', 'date', addDays(endDate, 1))];
}

/** A planned time is a floating time, which a calendar shows unchanged in every time zone. */
function listStopTimeProperties(date: string, plannedTime: string | null): Property[] {
  if (plannedTime === null) return listAllDayProperties(date, date);
  return [
    createProperty('dtstart', 'date-time', `${date}T${plannedTime}:00`),
    createProperty('duration', 'duration', STOP_DURATION),
  ];
}

function listStopProperties(
  trip: Trip,
  date: string,
  { id, place, plannedTime, note }: TripStop,
): Property[] {
  return [
    createTextProperty('uid', `${trip.id}.${id}@kinroam`),
    createTextProperty('summary', place.name),
    createTextProperty('location', [place.name, place.locality].filter(Boolean).join(', ')),
    createProperty('geo', 'float', [place.lat, place.lng]),
    ...listStopTimeProperties(date, plannedTime),
    ...(note === '' ? [] : [createTextProperty('description', note)]),
  ];
}

/** One event for the whole trip, and one for each stop that has a day. */
export function createIcsFile(trip: Trip, exportedAt: number): ExportedFile {
  const tripEvent = [
    createTextProperty('uid', `${trip.id}@kinroam`),
    createTextProperty('summary', trip.title),
    createTextProperty('location', trip.destination.name),
    ...listAllDayProperties(trip.startDate, trip.endDate),
  ];
  const stopEvents = listTripDates(trip).flatMap((date, dayIndex) =>
    listDayStops(trip, dayIndex).map((stop) => listStopProperties(trip, date, stop)),
  );
  const stamp = createProperty('dtstamp', 'date-time', `${new Date(exportedAt).toISOString().slice(0, 19)}Z`);
  const calendar = [
    'vcalendar',
    [createTextProperty('version', '2.0'), createTextProperty('prodid', '-//Kinroam//Trips//EN')],
    [tripEvent, ...stopEvents].map((properties) => ['vevent', [stamp, ...properties], []]),
  ];
  return {
    fileName: toFileName(trip.title, 'ics'),
    mimeType: 'text/calendar',
    content: ICAL.stringify(calendar),
  };
}
