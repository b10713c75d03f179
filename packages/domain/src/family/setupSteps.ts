import type { User } from '../membership';
import type { FamilyProfile } from './familyProfile';

export const SETUP_STEPS = ['name', 'home', 'children', 'rules'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** The first step whose answer is not stored yet, or null when setup is complete. */
export function getNextSetupStep(
  user: Pick<User, 'displayName' | 'memberStatus'>,
  family: FamilyProfile | null,
): SetupStep | null {
  if (user.memberStatus !== null) return null;
  if (user.displayName === null) return 'name';
  if (family === null) return 'home';
  return family.children.length === 0 ? 'children' : 'rules';
}
