export const common = {
  tabs: { Map: 'Map', ForYou: 'For you', Trips: 'Trips', Community: 'Community', Profile: 'Profile' },
} as const;
