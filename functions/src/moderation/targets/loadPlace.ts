import { applyCorrections, toPlaceSnapshot } from '@kinroam/domain/places';
import { FieldValue } from 'firebase-admin/firestore';
import { getPlaceReference } from '../../places/placeDocuments';
import { updatePlaceFields } from '../../reviews/placeCounters';
import { createSnapshot, type TargetLoader } from './loadedTarget';

export const loadPlace: TargetLoader = async (dependencies, transaction, { id }) => {
  const place = (await transaction.get(getPlaceReference(dependencies.firestore, id))).data();
  if (place === undefined) return null;
  const { name, address } = applyCorrections(place);

  return {
    authorId: place.createdBy,
    status: place.status,
    version: null,
    snapshot: createSnapshot({ text: name, address, place: toPlaceSnapshot(place) }),
    placeId: id,
    isAccessibleTo: () => true,
    setStatus(status) {
      // An import makes a place with `isWithdrawn` visible again when its source lists it again.
      const fields = status === 'hidden' && { isWithdrawn: FieldValue.delete() };
      updatePlaceFields(dependencies, transaction, id, { status, ...fields });
    },
  };
};
