import { executeAs } from '@kinroam/functions/core/executeAs';
import { applyTripEdits } from '@kinroam/functions/trips/applyTripEdits';
import { getTripsCollection } from '@kinroam/functions/trips/tripDocuments';
import { randomUUID } from 'node:crypto';
import { buildTestTripChanges } from '../../packages/domain/test/tripFixtures';
import { createMember, openAsMember } from './accounts';
import { backend } from './test';

/** Edits a trip on the server, as another phone would. */
export function sendTripChanges(member, tripId, changes) {
  return executeAs(backend, member.id, applyTripEdits, {
    edits: [{ id: randomUUID(), tripId, editedAt: Date.now(), changes }],
    cursor: { revision: 0, storedTrips: [] },
  });
}

export async function readTripRecords(member) {
  const { docs } = await getTripsCollection(backend.firestore, member.id).get();
  return docs.map((trip) => trip.data().record);
}

export async function openTripsTab(page, member) {
  await openAsMember(page, member);
  await page.getByRole('tab', { name: 'Trips' }).click();
}

export async function openTripDay(page, dayNumber, title = 'Half-term by the bay') {
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('tab', { name: `Day ${dayNumber} ·` }).click();
}

/** Opens day 1 of a new member's trip of 10 to 14 June 2030, with `stopCounts[dayIndex]` stops a day. */
export async function openNewMembersTrip(page, stopCounts) {
  const member = await createMember();
  await sendTripChanges(member, 'trip', buildTestTripChanges(stopCounts));
  await openTripsTab(page, member);
  await openTripDay(page, 1);
  return member;
}

export function getStopButton(page, stopNumber) {
  return page.getByRole('button', { name: `Stop ${stopNumber}:` });
}

export async function chooseTripOption(page, name) {
  await page.getByRole('button', { name: 'Trip options' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** `container` holds one calendar. */
export function getCalendarDay(container, dayOfMonth) {
  return container.getByRole('checkbox').filter({ hasText: new RegExp(`^${dayOfMonth}$`) });
}

/** `fieldName` is "Start date" or "End date". */
export async function chooseSingleDate(page, fieldName, dayOfMonth) {
  await page.getByRole('button', { name: `${fieldName}:` }).click();
  const sheet = page.getByRole('dialog', { name: fieldName });
  await getCalendarDay(sheet, dayOfMonth).click();
  await sheet.waitFor({ state: 'detached' });
}

export async function saveStopNote(page, stopNumber, note) {
  await getStopButton(page, stopNumber).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}
