export type PersonalDetail = 'phone' | 'email' | 'address';

const MIN_PHONE_DIGITS = 7;
const MAX_PHONE_DIGITS = 15;

const EMAIL_PATTERN = /[^\s@]@[^\s@.]+\.[a-z]{2}/i;
const DIGIT_GROUPS_PATTERN = /\d(?:[ ()./-]{0,2}\d)+/g;
/** Dates, year ranges and time ranges have as many digits as a phone number. */
const DATE_OR_TIME_PATTERN =
  /^((19|20)\d\d[./-]\d\d?[./-]\d\d?|\d\d?[./-]\d\d?[./-](19|20)\d\d|(19|20)\d\d[/-](19|20)\d\d|\d\d?\.\d\d-\d\d?\.\d\d)$/;

const STREET_TYPES =
  'street|st|road|rd|avenue|ave|lane|drive|boulevard|blvd|terrace|crescent|court|close|way';
/** A number before one of these words is a quantity: "a 10 minute drive", "2 kids on the way". */
const QUANTITY_WORDS =
  'min|hour|hr|mile|km|kilomet|met(er|re)|block|kid|child|year|month|am\\b|pm\\b|of\\b|and\\b';
const ADDRESS_PATTERNS = [
  new RegExp(`\\b\\d{1,5}[a-z]?,? (?!${QUANTITY_WORDS})([\\w'’.]+ ){1,2}(${STREET_TYPES})\\b`, 'i'),
  /(straße|strasse|straat|gatan|weg|gasse) \d{1,4}\b/i,
  /\b\d{1,4},? (rue|avenue|boulevard|chemin) \S/i,
  /\b(Calle|Avenida|Rua|Via) (\S+ ){1,3}\d{1,4}\b/,
];

function containsPhoneNumber(text: string): boolean {
  return (text.match(DIGIT_GROUPS_PATTERN) ?? []).some((digitGroups) => {
    const digitCount = digitGroups.replace(/\D/g, '').length;
    const hasPhoneLength = digitCount >= MIN_PHONE_DIGITS && digitCount <= MAX_PHONE_DIGITS;
    return hasPhoneLength && !DATE_OR_TIME_PATTERN.test(digitGroups);
  });
}

/** The kinds of personal detail that `text` appears to contain. The app warns about them and never refuses. */
export function findPersonalDetails(text: string): PersonalDetail[] {
  const details: PersonalDetail[] = [];
  if (containsPhoneNumber(text)) details.push('phone');
  if (EMAIL_PATTERN.test(text)) details.push('email');
  if (ADDRESS_PATTERNS.some((pattern) => pattern.test(text))) details.push('address');
  return details;
}
