import type { Child, HomeArea } from '@kinroam/domain/family';
import type { AgeBand, Interest, Need } from '@kinroam/domain/places';
import type { MemberDescription } from './registerMember';

// Invented, model-written families.

const MISSION: HomeArea = { name: 'Mission District', lat: 37.76, lng: -122.42 };
const NOE_VALLEY: HomeArea = { name: 'Noe Valley', lat: 37.75, lng: -122.43 };
const SUNSET: HomeArea = { name: 'Inner Sunset', lat: 37.76, lng: -122.47 };
const RICHMOND: HomeArea = { name: 'Richmond District', lat: 37.78, lng: -122.48 };
const BERNAL: HomeArea = { name: 'Bernal Heights', lat: 37.74, lng: -122.41 };
const MARINA: HomeArea = { name: 'Marina District', lat: 37.8, lng: -122.44 };

function describeChild(ageBand: AgeBand, interests: Interest[], needs: Need[] = []): Child {
  return { ageBand, interests, needs };
}

function describeMember(
  login: string,
  displayName: string,
  accountAgeDays: number,
  home: HomeArea,
  children: Child[],
): MemberDescription {
  return { id: `seed-${login}`, email: `${login}@kinroam.test`, displayName, accountAgeDays, home, children };
}

export const MODERATOR = describeMember('moderator', 'Harbour Light', 720, MARINA, [
  describeChild('10-12', ['history', 'books']),
]);

export const PENDING_MEMBER = describeMember('pending', 'Sandcastle Crew', 1, MISSION, [
  describeChild('3-5', ['water', 'animals']),
]);

/** Approved, and young enough for the new-account limits. */
export const NEW_MEMBER = describeMember('new', 'Little Compass', 2, BERNAL, [
  describeChild('0-2', ['nature'], ['stroller_friendly', 'changing_table']),
]);

/** The established member whose login is printed. */
export const MAIN_MEMBER = describeMember('parent', 'Fog and Oatcakes', 420, SUNSET, [
  describeChild('3-5', ['animals', 'water'], ['stroller_friendly', 'changing_table']),
  describeChild('6-9', ['science', 'nature']),
]);

export const ESTABLISHED_MEMBERS: MemberDescription[] = [
  MAIN_MEMBER,
  describeMember('wheels', 'Two Wheels', 610, MISSION, [describeChild('3-5', ['vehicles', 'sport'])]),
  describeMember('snacks', 'Snack Captain', 540, NOE_VALLEY, [
    describeChild('0-2', ['animals'], ['changing_table']),
    describeChild('3-5', ['rides'], ['allergy_aware']),
  ]),
  describeMember('tidepool', 'Tide Pool Dad', 505, RICHMOND, [describeChild('6-9', ['water', 'nature'])]),
  describeMember('quiet', 'Quiet Corners', 480, SUNSET, [
    describeChild('6-9', ['vehicles', 'science'], ['quiet_space', 'sensory_friendly']),
  ]),
  describeMember('twins', 'Twins in Tow', 455, BERNAL, [
    describeChild('0-2', ['water'], ['stroller_friendly', 'changing_table']),
    describeChild('0-2', ['books'], ['stroller_friendly', 'changing_table']),
  ]),
  describeMember('ramps', 'Ramps and Rainbows', 440, MARINA, [
    describeChild('10-12', ['art'], ['step_free']),
  ]),
  describeMember('abuela', 'Abuela on Duty', 410, MISSION, [
    describeChild('3-5', ['art', 'books']),
    describeChild('10-12', ['sport']),
  ]),
  describeMember('dumpling', 'Dumpling Crew', 400, RICHMOND, [
    describeChild('3-5', ['animals']),
    describeChild('6-9', ['rides', 'sport']),
    describeChild('13+', ['art']),
  ]),
  describeMember('boots', 'Muddy Boots', 395, BERNAL, [describeChild('6-9', ['nature', 'animals'])]),
  describeMember('naps', 'Between Naps', 390, NOE_VALLEY, [
    describeChild('0-2', ['books'], ['stroller_friendly', 'quiet_space']),
  ]),
  describeMember('dinosaur', 'Dinosaur HQ', 385, SUNSET, [describeChild('3-5', ['science', 'history'])]),
  describeMember('kites', 'Kite Weather', 380, MARINA, [
    describeChild('10-12', ['sport', 'water']),
    describeChild('13+', ['science']),
  ]),
  describeMember('chapter', 'One More Chapter', 375, NOE_VALLEY, [
    describeChild('6-9', ['books', 'history'], ['allergy_aware']),
  ]),
];
