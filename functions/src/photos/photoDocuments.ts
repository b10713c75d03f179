import type { BlurBox } from '@kinroam/domain/photos';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';

/** The content that shows a photo. Its document holds the fields of `PhotoAttachments`. */
export interface PhotoParent {
  collection: 'reviews' | 'posts';
  id: string;
}

/** The document `photos/{id}`. No client can read it. */
export interface Photo {
  id: string;
  ownerId: string;
  /** `processing` becomes `draft` or `failed`. A draft becomes `published` when a parent attaches it. */
  status: 'processing' | 'draft' | 'failed' | 'published';
  originalPath: string | null;
  redactedPath: string | null;
  /** The SHA-256 of the redacted image. Absent until redaction, and on photos stored without one. */
  imageHash?: string;
  blurBoxes: BlurBox[];
  exifStripped: boolean;
  confirmedNoIdentifiableChild: boolean;
  parent: PhotoParent | null;
  /** The place in whose gallery the photo appears. Only review photos have one. */
  placeId: string | null;
  isParentVisible: boolean;
  /** Hidden by a report or a moderator, whatever the parent's status. */
  isHidden: boolean;
  createdAt: number;
  /** When the original is deleted, and with it the whole photo unless it is published. Null afterwards. */
  purgeAt: number | null;
}

export function getPhotosCollection(firestore: Firestore): CollectionReference<Photo, Photo> {
  return getCollection<Photo>(firestore, 'photos');
}

/** True when everybody who may see the parent may see the photo. */
export function isPhotoVisible(photo: Photo): boolean {
  return photo.status === 'published' && photo.isParentVisible && !photo.isHidden;
}
