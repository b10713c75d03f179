import { getStandingContract, standingSchema } from '@kinroam/domain/moderation';
import { defineMemberOperation } from '../core/operation';
import { getStandingReference } from './caseDocuments';

export const getStanding = defineMemberOperation(getStandingContract, async (context) => {
  const { firestore, user } = context;
  const standing = (await getStandingReference(firestore, user.id).get()).data();
  return {
    standing: standing?.status === user.memberStatus ? standingSchema.parse(standing) : null,
    contactEmail: context.getSettings().contactEmail,
  };
});
