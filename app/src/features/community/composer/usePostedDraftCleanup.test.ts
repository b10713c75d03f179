import { isDraftInPost } from './usePostedDraftCleanup';

const POST = { id: 'post', text: 'Hello', groupId: null, place: { id: 'park' }, photoIds: ['photo'] };
const DRAFT = { postId: 'post', text: 'Hello ', groupId: null, place: { id: 'park' } };
const PHOTO = { confirmedPhotoId: 'photo' };
const PHOTO_DRAFT = { localPhotos: [PHOTO], removedPhotoIds: ['withdrawn-before-posting'] };

test('an unchanged draft is in its post', () => {
  expect(isDraftInPost(POST, DRAFT, PHOTO_DRAFT)).toBe(true);
});

test.each([
  ['another id', { postId: 'other' }, {}],
  ['changed text', { text: 'Hello again' }, {}],
  ['a changed group', { groupId: 'days_out' }, {}],
  ['a removed place', { place: null }, {}],
  ['an added photo', {}, { localPhotos: [PHOTO, { confirmedPhotoId: 'added' }] }],
  ['an unconfirmed photo', {}, { localPhotos: [PHOTO, { confirmedPhotoId: null }] }],
  ['a removed photo', {}, { localPhotos: [], removedPhotoIds: ['photo'] }],
])('a draft with %s is not in the post', (_description, changes, photoChanges) => {
  expect(isDraftInPost(POST, { ...DRAFT, ...changes }, { ...PHOTO_DRAFT, ...photoChanges })).toBe(false);
});
