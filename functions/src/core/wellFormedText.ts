import { MAX_REQUEST_DEPTH } from './requestData';

/**
 * Replaces lone surrogates in every string of a request with U+FFFD. A text that was cut in the middle of an emoji
 * has one, and Firestore refuses it as invalid UTF-8.
 */
export function toWellFormedText(value: unknown, depth = 0): unknown {
  if (typeof value === 'string') return value.replace(/\p{Cs}/gu, '\uFFFD');
  if (typeof value !== 'object' || value === null || depth === MAX_REQUEST_DEPTH) return value;
  if (Array.isArray(value)) return value.map((item) => toWellFormedText(item, depth + 1));
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, toWellFormedText(item, depth + 1)]),
  );
}
