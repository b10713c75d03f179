import { OperationError } from '@kinroam/domain/callable';
import { correctPlaceContract, type PlaceCorrection } from '@kinroam/domain/moderation';
import { applyCorrections, type Place } from '@kinroam/domain/places';
import { getPlaceSearchFields } from '@kinroam/domain/search';
import { defineMemberOperation } from '../core/operation';
import { getPlaceReference } from '../places/placeDocuments';
import { queuePlaceIndexUpdate } from '../places/placeIndex/queuePlaceIndexUpdate';
import { getAuditLogCollection, writeAuditEntry } from '../safety/auditLog';
import { readCaseState, requireRevision } from './caseState';

/** Only the fields that differ from the listing, so that a later import can still update the others. */
function getCorrections(place: Place, { name, category, address }: PlaceCorrection): Place['corrections'] {
  return {
    ...(name !== place.name && { name, isNameGenerated: false }),
    ...(category !== place.category && { category }),
    ...(address !== place.address && { address }),
  };
}

/** Leaves the place's status and its reports as they are, for the decision that follows. */
export const correctPlace = defineMemberOperation(correctPlaceContract, async (context, request) => {
  const { firestore, clock, user } = context;
  const { decisionId, placeId } = request;
  const target = { type: 'place', id: placeId, parentId: null } as const;
  const reference = getPlaceReference(firestore, placeId);

  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(getAuditLogCollection(firestore).doc(decisionId))).exists) return;
    requireRevision(await readCaseState(context, transaction, target), request.revision);
    const storedPlace = (await transaction.get(reference)).data();
    if (storedPlace === undefined) throw new OperationError('not_found', `Place ${placeId} does not exist.`);

    const corrections = getCorrections(storedPlace, request.correction);
    const place = { ...storedPlace, corrections, updatedAt: clock.now() };
    transaction.set(reference, { ...place, ...getPlaceSearchFields(applyCorrections(place)) });
    queuePlaceIndexUpdate(transaction, firestore, placeId);
    writeAuditEntry(context, transaction, {
      id: decisionId,
      action: 'correct_place',
      moderatorId: user.id,
      memberId: place.createdBy,
      target,
      reason: null,
    });
  });
  return {};
});
