import type { PushSender } from '@kinroam/functions/core/pushSender';

export const loggingPushSender: PushSender = {
  registerToken: async (userId) => console.log(`Push token registered for ${userId}`),
  deleteTokens: async (userId) => console.log(`Push tokens deleted for ${userId}`),
  sendToUser: async (userId, { body }) => console.log(`Push to ${userId}: ${body}`),
};
