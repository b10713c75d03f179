import { useLiveList, type LiveListOptions, type LiveListResult } from '../../services/useLiveList';
import { useAccess } from '../auth/useAccess';
import { useHiddenUserIds } from '../safety/useHiddenUserIds';

export interface AuthoredList<Item> extends LiveListResult<Item> {
  /** The loaded items that a block excludes from `items`. */
  hiddenItems: Item[];
}

/** A live list of posts or comments, without those of members who block the user or are blocked by them. */
export function useAuthoredList<Item extends { authorId: string }>(
  options: Omit<LiveListOptions<Item>, 'isEnabled'>,
): AuthoredList<Item> {
  const hiddenUserIds = useHiddenUserIds();
  const list = useLiveList({ ...options, isEnabled: useAccess('reader').isAllowed });
  const isHidden = ({ authorId }: Item): boolean => hiddenUserIds.includes(authorId);
  return {
    ...list,
    items: list.items?.filter((item) => !isHidden(item)),
    hiddenItems: list.items?.filter(isHidden) ?? [],
  };
}
