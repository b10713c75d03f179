import { TOPIC_GROUP_IDS, type TopicGroupId } from '@kinroam/domain/community';
import { z } from 'zod';
import { useStoredState, type StoredStateDefinition } from '../../../services/storedState';
import { useJoinedGroupIds } from '../groups/useGroupMemberships';

const feedFilterSchema = z.enum(['all', 'joined', ...TOPIC_GROUP_IDS]);
export type FeedFilter = z.infer<typeof feedFilterSchema>;

const FEED_FILTER_STATE: StoredStateDefinition<FeedFilter> = {
  name: 'feedFilter',
  schema: feedFilterSchema,
  defaultValue: 'all',
  scope: 'user',
};

interface FeedFilterState {
  filter: FeedFilter;
  /** The groups that `filter` selects. Empty for `all`. */
  groupIds: TopicGroupId[];
  isLoaded: boolean;
  setFilter(filter: FeedFilter): void;
}

export function isTopicGroup(filter: FeedFilter): filter is TopicGroupId {
  return filter !== 'all' && filter !== 'joined';
}

export function useFeedFilter(): FeedFilterState {
  const { value, isLoaded, setValue } = useStoredState(FEED_FILTER_STATE);
  const joinedGroupIds = useJoinedGroupIds();
  const filter = value === 'joined' && joinedGroupIds.length === 0 ? 'all' : value;

  function listGroupIds(): TopicGroupId[] {
    if (isTopicGroup(filter)) return [filter];
    return filter === 'joined' ? joinedGroupIds : [];
  }

  return {
    filter,
    groupIds: listGroupIds(),
    isLoaded,
    setFilter: (newFilter) => void setValue(newFilter).catch(console.warn),
  };
}
