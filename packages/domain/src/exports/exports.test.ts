import { DOMParser } from '@xmldom/xmldom';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { applyTestChanges, createTestTrip, specialTextArbitrary, toTestId } from '../../test/tripFixtures';
import { createIcsFile, createKmlFile, toFileName } from '.';

const stopId = toTestId(1);

function parseEvents(trip) {
  const calendar = new ICAL.Component(ICAL.parse(createIcsFile(trip, 0).content));
  return calendar.getAllSubcomponents('vevent');
}

function readKmlTexts(title, placemarks, tagName) {
  const kml = new DOMParser().parseFromString(createKmlFile(title, placemarks).content, 'text/xml');
  return Array.from(kml.getElementsByTagName(tagName), (element) => element.textContent);
}

test('a title and a note survive the calendar file', () => {
  fc.assert(
    fc.property(specialTextArbitrary, specialTextArbitrary, (title, note) => {
      const { trip } = applyTestChanges(createTestTrip([1], { title }), [
        { type: 'setStopNote', stopId, note },
      ]);
      const [tripEvent, stopEvent] = parseEvents(trip);
      expect(tripEvent.getFirstPropertyValue('summary')).toBe(title);
      expect(stopEvent.getFirstPropertyValue('description')).toBe(note);
    }),
  );
});

test('a title cannot add a line to the calendar file', () => {
  const { trip } = createTestTrip([], { title: 'a\rBEGIN:VALARM\r\nb' });
  expect(createIcsFile(trip, 0).content.split(/[\r\n]+/)).not.toContain('BEGIN:VALARM');
});

test('a planned time is a floating time on the date of its day', () => {
  const { trip } = applyTestChanges(createTestTrip([0, 1]), [
    { type: 'setStopTime', stopId, plannedTime: '09:00' },
  ]);
  expect(createIcsFile(trip, 0).content).toContain('\r\nDTSTART:20300611T090000\r\n');
});

test('the event of the trip includes its last day', () => {
  expect(createIcsFile(createTestTrip().trip, 0).content).toContain('DTEND;VALUE=DATE:20300615');
});

test('a title, a name and a note survive the KML file', () => {
  fc.assert(
    fc.property(specialTextArbitrary, specialTextArbitrary, (title, text) => {
      const placemarks = [{ name: text, lat: 1, lng: 2, fields: { Note: text } }];
      expect(readKmlTexts(title, placemarks, 'name')).toEqual([title, text]);
      expect(readKmlTexts(title, placemarks, 'value')).toEqual([text]);
    }),
  );
});

test('KML escapes the CDATA terminator, which a strict parser refuses in text', () => {
  expect(createKmlFile('a]]>b', []).content).not.toContain(']]>');
});

test('KML has the longitude first', () => {
  expect(readKmlTexts('Trip', [{ name: 'Zoo', lat: 1.5, lng: -2 }], 'coordinates')).toEqual(['-2,1.5']);
});

test('KML omits the code points that XML forbids', () => {
  expect(readKmlTexts('a\u0000\ud800\uffffb', [], 'name')).toEqual(['ab']);
});

test.each([
  ['../Tom\'s "trip" | 東京', 'Tom-s-trip-東京.kml'],
  ['🎉', 'Kinroam.kml'],
])('names the file of "%s"', (title, expectedName) => {
  expect(toFileName(title, 'kml')).toBe(expectedName);
});
