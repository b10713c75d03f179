import { DELETION_SUMMARY, PHOTO_ARCHIVE_PART_SIZE, PUBLIC_PAGE_TITLES } from '@kinroam/domain/account-data';

export const account = {
  sectionTitle: 'Your data',
  pages: PUBLIC_PAGE_TITLES,
  download: {
    title: 'Download my data',
    description: 'One file with your profile, trips and all you’ve written.',
    preparing: 'Preparing your file…',
  },
  photos: {
    title: 'Download my photos',
    description: `As you shared them, blurs included, up to ${PHOTO_ARCHIVE_PART_SIZE} in each ZIP file.`,
    progress: 'That was file {{sharedCount}} of {{partCount}}. Tap for the next one.',
    empty: 'There are no photos to download.',
  },
  deletion: {
    title: 'Delete account',
    introduction: 'This signs you out everywhere and can’t be undone. You’re welcome to join again later.',
    removedTitle: 'What goes',
    keptTitle: 'What stays',
    ...DELETION_SUMMARY,
    choicesTitle: 'Before you go',
    deleteReviews: 'Delete my reviews too',
    deleteReviewsDescription: 'They’ll no longer count towards family scores.',
    offline: 'You need a connection to delete your account.',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account for good?',
    confirmKeepingReviews:
      'Your published reviews will stay as “Former member”. You won’t be able to change them later.',
    confirmDeletingReviews: 'Your reviews will be deleted too. We can’t bring anything back.',
    confirmLabel: 'Delete for good',
    cancelLabel: 'Keep my account',
    done: 'Your account has been deleted.',
  },
} as const;
