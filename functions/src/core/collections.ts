import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';

/** Types a collection. Only the server or validating rules write documents, so reads are not validated again. */
export function getCollection<Data extends DocumentData>(
  parent: Firestore | DocumentReference,
  name: string,
): CollectionReference<Data, Data> {
  return parent.collection(name) as CollectionReference<Data, Data>;
}
