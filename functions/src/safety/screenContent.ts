import { isNewAccount, type HoldReason } from '@kinroam/domain/safety';
import { DAY_MS } from '@kinroam/domain/time';
import type { Transaction } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { getCollection } from '../core/collections';
import type { MemberContext } from '../core/operation';
import { getUserReference } from '../core/users';
import { readPhotos } from '../photos/readPhotos';
import { hasHiddenFingerprint } from './fingerprints';
import { containsLink, containsListedWord, normalizeText } from './textRules';

/** Shorter texts, such as "Thank you so much!", repeat in ordinary use. */
const MIN_REPEATED_TEXT_LENGTH = 30;
const MAX_RECENT_TEXT_COUNT = 100;

interface RecentText {
  contentId: string;
  hash: string;
  writtenAt: number;
}

interface ScreenedContent {
  id: string;
  text: string;
  photoIds?: string[];
  /** Of a review. */
  placeId?: string;
}

export interface Screening {
  /** Null when the content can be shown at once. */
  holdReason: HoldReason | null;
  /** Remembers the text. Call it with the transaction's other writes. */
  recordText(): void;
}

/** A `content.id` that differs when the client reuses a document id, under another parent or after a deletion. */
export function getScreeningId(documentPath: string, createdAt: number): string {
  return `${documentPath}@${createdAt}`;
}

/** Screens a new or edited post, comment or review. */
export async function screenContent(
  { firestore, clock, user }: Pick<MemberContext, 'firestore' | 'clock' | 'user'>,
  transaction: Transaction,
  content: ScreenedContent,
): Promise<Screening> {
  const now = clock.now();
  const text = normalizeText(content.text);
  const hash = createHash('sha256').update(text).digest('base64');

  const userReference = getUserReference(firestore, user.id);
  const reference = getCollection<{ recentTexts: RecentText[] }>(userReference, 'screening').doc(
    'recentTexts',
  );
  const storedTexts = (await transaction.get(reference)).data()?.recentTexts ?? [];
  const otherTexts = storedTexts.filter(
    ({ contentId, writtenAt }) => contentId !== content.id && writtenAt > now - DAY_MS,
  );

  const photos = await readPhotos(firestore, transaction, content.photoIds ?? []);
  const wasHidden = await hasHiddenFingerprint(firestore, transaction, user.id, { ...content, photos });

  function getHoldReason(): HoldReason | null {
    if (wasHidden) return 'previously_hidden';
    if (isNewAccount(user, now) && containsLink(text)) return 'link';
    if (containsListedWord(text)) return 'word_list';
    const isRepeated =
      text.length >= MIN_REPEATED_TEXT_LENGTH && otherTexts.some((other) => other.hash === hash);
    return isRepeated ? 'repeated_text' : null;
  }

  const recentTexts = [...otherTexts, { contentId: content.id, hash, writtenAt: now }];
  return {
    holdReason: getHoldReason(),
    recordText: () => transaction.set(reference, { recentTexts: recentTexts.slice(-MAX_RECENT_TEXT_COUNT) }),
  };
}
