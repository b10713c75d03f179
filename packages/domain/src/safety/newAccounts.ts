import type { User } from '../membership';
import { DAY_MS } from '../time';

export const NEW_ACCOUNT_DAYS = 7;

/** A new account has lower daily limits, and its links are held for review. */
export function isNewAccount(user: Pick<User, 'createdAt'>, now: number): boolean {
  return now - user.createdAt < NEW_ACCOUNT_DAYS * DAY_MS;
}
