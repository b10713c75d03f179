import { DAILY_LIMITS } from '@kinroam/domain/safety';

export const safetyErrors = {
  block_limit_reached: 'You’ve blocked as many members as we can keep. Unblock someone in Profile first.',
  report_limit_reached: 'You’ve sent a lot of reports today. You can report again {{retryTime}}.',
  own_content: 'You can’t do this to your own account or anything you’ve written.',
  new_account_post_limit: `New members can share ${DAILY_LIMITS.post.newAccount} posts a day in their first week. You can post again {{retryTime}}.`,
  new_account_comment_limit: `New members can write ${DAILY_LIMITS.comment.newAccount} comments a day in their first week. You can comment again {{retryTime}}.`,
  new_account_conversation_limit: `New members can start ${DAILY_LIMITS.conversation.newAccount} conversations a day in their first week. You can start another {{retryTime}}.`,
} as const;
