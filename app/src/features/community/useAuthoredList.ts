import { useLiveList, type LiveListOptions, type LiveListResult } from '../../services/useLiveList';
import { useAccess } from '../auth/useAccess';
import { useHiddenUserIds } from '../safety/useHiddenUserIds';

/** A live list of posts or comments, without those of members who block the user or are blocked by them. */
export function useAuthoredList<Item extends { authorId: string }>(
  options: Omit<LiveListOptions<Item>, 'isEnabled'>,
): LiveListResult<Item> {
  const hiddenUserIds = useHiddenUserIds();
  const list = useLiveList({ ...options, isEnabled: useAccess('reader').isAllowed });
  return { ...list, items: list.items?.filter(({ authorId }) => !hiddenUserIds.includes(authorId)) };
}
