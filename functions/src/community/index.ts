import type { FunctionGroup } from '../core/functionGroup';
import { deleteComment } from './deleteComment';
import { deletePost } from './deletePost';
import { saveComment } from './saveComment';
import { savePost } from './savePost';
import { setGroupMembership } from './setGroupMembership';
import { setReaction } from './setReaction';

export const communityFunctions: FunctionGroup = {
  operations: [savePost, deletePost, saveComment, deleteComment, setReaction, setGroupMembership],
};
