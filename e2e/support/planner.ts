import { buildTestTripChanges, createTestSnapshot } from '../../packages/domain/test/tripFixtures';
import { createMember } from './accounts';
import { openTripsTab, sendTripChanges } from './trips';

const CHILDREN = [
  { ageBand: '3-5', interests: ['animals'], needs: ['step_free'] },
  { ageBand: '6-9', interests: ['science'], needs: [] },
];

export const NAP_SETTINGS = {
  pace: 'balanced',
  travelMode: 'walking',
  napWindow: { start: '13:00', end: '14:30' },
  accommodation: null,
};

/** Three outdoor stops on a line through Golden Gate Park, with the furthest in the middle. */
function createZigzagPlace(stopNumber) {
  const absentAmenities = stopNumber === 3 ? ['indoor', 'step_free'] : ['indoor'];
  const lng = [-122.456, -122.474, -122.465][stopNumber - 1];
  return createTestSnapshot(stopNumber, { lat: 37.77, lng, absentAmenities });
}

/** Opens the overview of a new member's trip to San Francisco in June 2030. */
export async function openPlannerTrip(page, { stopCounts = [], details = {}, changes = [] } = {}) {
  const member = await createMember({ children: CHILDREN });
  await sendTripChanges(member, 'trip', [
    ...buildTestTripChanges(stopCounts, details, createZigzagPlace),
    ...changes,
  ]);
  await openTripsTab(page, member);
  await page.getByRole('button', { name: 'Half-term by the bay' }).click();
  return member;
}

export function getButton(page, name) {
  return page.getByRole('button', { name });
}

export function getAcceptButton(page) {
  return getButton(page, /^Add \d+ stops? to my trip$/);
}
