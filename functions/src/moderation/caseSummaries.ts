import type { CaseAuthor, CaseSummary } from '@kinroam/domain/moderation';
import type { Dependencies } from '../core/dependencies';
import { getUserReference } from '../core/users';
import type { ModerationCase } from './caseDocuments';

/** By user id. A deleted account has no entry. Auth looks up at most 100 distinct ids. */
export async function readCaseAuthors(
  { firestore, auth }: Dependencies,
  authorIds: (string | null)[],
): Promise<Map<string | null, CaseAuthor>> {
  const userIds = [...new Set(authorIds.filter((id) => id !== null))];
  if (userIds.length === 0) return new Map();
  const [documents, { users: accounts }] = await Promise.all([
    Promise.all(userIds.map((userId) => getUserReference(firestore, userId).get())),
    auth.getUsers(userIds.map((uid) => ({ uid }))),
  ]);

  const authors = documents
    .flatMap((document) => document.data() ?? [])
    .map(({ id, displayName, memberStatus, createdAt }) => ({
      id,
      displayName: displayName ?? '',
      memberStatus,
      isEmailVerified: accounts.some(({ uid, emailVerified }) => uid === id && emailVerified),
      joinedAt: createdAt,
    }));
  return new Map(authors.map((author) => [author.id, author]));
}

export function summarizeReports(
  openCase: ModerationCase | null,
): Pick<CaseSummary, 'reasons' | 'reporterCount' | 'isAutoHidden' | 'hasHiddenPhotos'> {
  if (openCase === null)
    return { reasons: [], reporterCount: 0, isAutoHidden: false, hasHiddenPhotos: false };
  const { reasons, reporterCount, isAutoHidden, hiddenPhotoIds } = openCase;
  return { reasons, reporterCount, isAutoHidden, hasHiddenPhotos: hiddenPhotoIds.length > 0 };
}
