export const safetyErrors = {
  block_limit_reached: 'You’ve blocked as many members as we can keep. Unblock someone in Profile first.',
  report_limit_reached: 'You’ve sent a lot of reports today. You can report again {{retryTime}}.',
  own_content: 'You can’t do this to your own account or anything you’ve written.',
} as const;
