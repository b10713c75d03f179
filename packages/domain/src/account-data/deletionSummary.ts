import { EVIDENCE_RETENTION_MS } from '../moderation';
import { DAY_MS } from '../time';

/** What account deletion removes and keeps. The app and the public page both show this text. */
export const DELETION_SUMMARY = {
  removed: {
    profile: {
      title: 'Your profile',
      body: 'Your e-mail address, display name, family details, settings and blocks.',
    },
    plans: {
      title: 'Trips and saved places',
      body: 'Every trip, with its stops and notes.',
    },
    community: {
      title: 'Photos, posts and messages',
      body: 'Also your comments and reactions, and the replies under your posts.',
    },
  },
  kept: {
    reviews: {
      title: 'Your published reviews',
      body: 'The scores and words stay as “Former member”, without photos or children’s ages, unless you delete them too.',
    },
    places: {
      title: 'What you added to the map',
      body: 'Approved places and your answers about facilities stay, with no link to you.',
    },
    reports: {
      title: 'Moderation records',
      body: `A copy of anything that was reported is kept for ${EVIDENCE_RETENTION_MS / DAY_MS} days after the last report. Moderators’ decisions are kept without your name or address.`,
    },
  },
} as const;
