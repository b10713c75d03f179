import { registerPushTokenContract } from '@kinroam/domain/notifications';
import { defineMemberOperation } from '../core/operation';

export const registerPushToken = defineMemberOperation(
  registerPushTokenContract,
  async ({ pushSender, user }, { token }) => {
    await pushSender?.registerToken(user.id, token);
    return { isRegistered: pushSender !== null };
  },
);
