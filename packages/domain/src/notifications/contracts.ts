import { z } from 'zod';
import { defineContract } from '../callable';

export const registerPushTokenContract = defineContract({
  name: 'registerPushToken',
  access: 'account',
  request: z.object({ token: z.string().min(1).max(4_096) }),
  /** `isRegistered` is false when the server has no push sender. */
  response: z.object({ isRegistered: z.boolean() }),
});
