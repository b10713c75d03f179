import type { Post, TopicGroupId } from '@kinroam/domain/community';
import type { ScreenDefinition } from '../../navigation/routes';
import { PostComposerScreen } from './composer/PostComposerScreen';
import { TopicGroupsScreen } from './groups/TopicGroupsScreen';
import { PostScreen } from './PostScreen';

declare module '../../navigation/routes' {
  interface StackRoutes {
    /** Edits `post`, or starts a new post in `groupId`. */
    PostComposer: { post: Post | null; groupId: TopicGroupId | null };
    TopicGroups: undefined;
  }
}

export const communityScreens: ScreenDefinition[] = [
  { name: 'Post', component: PostScreen, path: 'posts/:postId' },
  { name: 'PostComposer', component: PostComposerScreen, options: { animation: 'slide_from_bottom' } },
  { name: 'TopicGroups', component: TopicGroupsScreen },
];
