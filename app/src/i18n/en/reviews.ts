export const reviews = {} as const;

export const reviewErrors = {
  review_exists: 'You’ve already reviewed this place. Post again to replace that review with this one.',
  review_of_own_place: 'You added this place, so other parents will review it.',
  place_exists: 'That place is already on the map or waiting for a moderator.',
  place_at_sea: 'That pin is out at sea. Move the map so that it sits on the place.',
} as const;
