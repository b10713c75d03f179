import { z } from 'zod';

export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 30;

/** Control, zero-width and bidirectional characters. Joiners stay, because Persian and emoji need them. */
const INVISIBLE_CHARACTER_PATTERN = /[\p{Cc}\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\u3164\uFEFF]/gu;
const CONTACT_DETAILS_PATTERN = /@|:\/\/|www\.|\.(com|net|org|io)\b|(\d[\s().-]*){7}/i;
/** Names that would pass for the service, its staff or a deleted account. */
const RESERVED_NAME_PATTERN = /kinroam|moderator|^admin(istrator)?$|^former member$/i;

function normalizeDisplayName(name: string): string {
  return name.replace(/\s/g, ' ').replace(INVISIBLE_CHARACTER_PATTERN, '').replace(/ +/g, ' ').trim();
}

export const displayNameSchema = z
  .string()
  .overwrite(normalizeDisplayName)
  .min(MIN_DISPLAY_NAME_LENGTH)
  .max(MAX_DISPLAY_NAME_LENGTH)
  .refine((name) => !CONTACT_DETAILS_PATTERN.test(name), 'must not contain contact details')
  .refine((name) => !RESERVED_NAME_PATTERN.test(name.normalize('NFKC')), 'is reserved');

/** The document `publicProfiles/{userId}`: all that one member can read about another. */
export const publicProfileSchema = z.object({ displayName: z.string() });
export type PublicProfile = z.infer<typeof publicProfileSchema>;
