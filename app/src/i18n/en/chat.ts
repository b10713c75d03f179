export const chat = {} as const;

export const chatErrors = {
  member_unavailable: 'This member can’t be messaged.',
  request_not_accepted: 'You can write more once the request has been accepted.',
} as const;
