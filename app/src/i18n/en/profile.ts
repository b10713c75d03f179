export const profile = {
  guestTitle: 'Make Kinroam yours',
  guestMessage: 'Join to save places, plan trips and see what suits your children.',
  editName: 'Change display name',
  memberSince: 'Member since {{date}}',
  moderator: 'Moderator',
  statuses: {
    pending: {
      title: 'Awaiting approval',
      message: 'You can explore, save and plan now, and post once a moderator has approved you.',
    },
    warned: {
      title: 'You have a warning',
      message: 'Read the message from the moderators before you post again.',
    },
    suspended: {
      title: 'Account suspended',
      message: 'You can still read, but you can’t post or make changes.',
    },
    declined: {
      title: 'Membership not approved',
      message: 'You can explore, save and plan, but you can’t post.',
    },
  },
  sections: { places: 'Your places', appearance: 'Appearance', account: 'Account', about: 'About' },
  notificationSettings: 'Notification settings',
  blockedMembers: 'Blocked members',
  changePassword: 'Change password',
  about: {
    title: 'About and credits',
    version: 'Version {{version}}',
    accuracy:
      'Places come from open map data and from parents. Things change, so check opening hours, access and allergens with the place before you set off.',
    pagesTitle: 'Privacy, safety and help',
    creditsTitle: 'Data credits',
    credits: {
      openStreetMap: {
        title: '© OpenStreetMap contributors',
        detail: 'Places and facilities · Open Database Licence',
      },
      geoNames: { title: 'GeoNames', detail: 'Cities and regions · CC BY 4.0' },
      wikidata: { title: 'Wikidata', detail: 'Places around the world · CC0' },
      mapbox: { title: '© Mapbox', detail: 'The map, which sends usage data to Mapbox' },
    },
  },
} as const;
