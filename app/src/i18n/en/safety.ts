import { DAILY_LIMITS } from '@kinroam/domain/safety';

export const safety = {
  formerMember: 'Former member',
  unknownMember: 'A member',
  memberPrivacy:
    'Members see each other’s display names and nothing else. Families and home areas stay private.',
  signInToReport: 'Sign in to report this',
  reasons: {
    child_privacy: 'A child’s privacy',
    spam: 'Spam',
    harassment: 'Trolling or harassment',
    other: 'Something else',
  },
  report: {
    titles: {
      post: 'Report post',
      comment: 'Report comment',
      review: 'Report review',
      photo: 'Report photo',
      message: 'Report message',
      place: 'Report place',
      user: 'Report member',
    },
    introduction: 'A moderator reads every report. The person you report is never told who sent it.',
    reasonHints: {
      child_privacy: 'A child can be recognised, named or found. Photos are hidden straight away.',
      spam: 'Adverts, scams or the same thing again and again.',
      harassment: 'Insults, threats or unwanted contact.',
      other: 'Wrong, unsuitable or against the community rules.',
    },
    detailLabel: 'Anything else we should know? (optional)',
    emergency: 'If a child is in danger, call your local emergency number now.',
    send: 'Send report',
    done: 'Thank you. A moderator will take a look.',
  },
  block: {
    action: 'Block {{displayName}}',
    title: 'Block {{displayName}}?',
    message: 'You won’t see each other’s posts, comments, reviews or messages. You can undo this in Profile.',
    confirm: 'Block',
    done: '{{displayName}} is blocked.',
  },
  unblock: {
    action: 'Unblock {{displayName}}',
    title: 'Unblock {{displayName}}?',
    message: 'You’ll be able to see and message each other again.',
    confirm: 'Unblock',
    done: '{{displayName}} is unblocked.',
  },
  blockedMembers: {
    introduction: 'You and these members don’t see each other’s posts, comments, reviews or messages.',
    title: 'Blocked members',
    blockedOn: 'Blocked on {{date}}',
    emptyTitle: 'You haven’t blocked anyone',
    emptyMessage: 'To block a member, open the menu on something they’ve written.',
  },
  personalDetails: {
    title: 'Share personal details?',
    message: 'This seems to include {{details}}. Other members will be able to read it.',
    kinds: { phone: 'a phone number', email: 'an e-mail address', address: 'a street address' },
    confirm: 'Share anyway',
    cancel: 'Keep editing',
  },
  contentStatus: {
    pending_review: 'Held for a moderator. Only you can see it for now.',
    hidden: 'Hidden after a report. Only you can see it.',
  },
} as const;

export const safetyErrors = {
  block_limit_reached: 'You’ve blocked as many members as we can keep. Unblock someone in Profile first.',
  report_limit_reached: 'You’ve sent a lot of reports today. You can report again {{retryTime}}.',
  own_content: 'You can’t do this to your own account or anything you’ve written.',
  new_account_post_limit: `New members can share ${DAILY_LIMITS.post.newAccount} posts a day in their first week. You can post again {{retryTime}}.`,
  new_account_comment_limit: `New members can write ${DAILY_LIMITS.comment.newAccount} comments a day in their first week. You can comment again {{retryTime}}.`,
  new_account_conversation_limit: `New members can start ${DAILY_LIMITS.conversation.newAccount} conversations a day in their first week. You can start another {{retryTime}}.`,
} as const;
