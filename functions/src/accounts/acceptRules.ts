import { acceptRulesContract } from '@kinroam/domain/accounts';
import { OperationError } from '@kinroam/domain/callable';
import { getNextSetupStep } from '@kinroam/domain/family';
import { defineMemberOperation } from '../core/operation';
import { getFamilyProfileReference } from './profiles';
import { updateUser } from './updateUser';

export const acceptRules = defineMemberOperation(acceptRulesContract, ({ firestore, clock, identity }) =>
  updateUser(firestore, identity.userId, async (user, transaction) => {
    const family = (await transaction.get(getFamilyProfileReference(firestore, user.id))).data() ?? null;
    const nextStep = getNextSetupStep(user, family);
    if (nextStep === null) return {};
    if (nextStep !== 'rules') {
      throw new OperationError('setup_incomplete', `User ${user.id} has not completed step "${nextStep}".`);
    }
    return { memberStatus: 'pending', rulesAcceptedAt: clock.now() };
  }),
);
