/** The text that a member accepts. The app and the public rules page both show it. */
export const COMMUNITY_RULES = {
  childPrivacy: {
    title: 'Keep children private',
    body: 'No children’s names, faces, birthdays, schools or home addresses: not yours, and not anyone else’s.',
  },
  kindness: {
    title: 'Be kind',
    body: 'Every family does things differently. No trolling, shaming, hate or harassment.',
  },
  noSpam: {
    title: 'No spam or selling',
    body: 'No adverts, referral links or repeated posts.',
  },
  honesty: {
    title: 'Review what you’ve seen',
    body: 'Write about places your family has visited, and never about a place you own or work for.',
  },
  reporting: {
    title: 'Speak up',
    body: 'Report anything that worries you. Moderators remove what breaks these rules and suspend those who posted it.',
  },
} as const;

export type CommunityRuleId = keyof typeof COMMUNITY_RULES;
