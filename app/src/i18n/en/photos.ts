export const photos = {} as const;

export const photoErrors = {
  photo_unreadable: 'We can’t read that file as a photo. Choose another one.',
  photo_too_large: 'That photo is too large to share. Crop it or choose another one.',
  photo_unconfirmed: 'Check each photo for children’s faces before you post.',
  photo_unavailable: 'One of your photos is no longer available. Remove it and try again.',
} as const;
