export const search = {
  placeholder: {
    all: 'Search a place or city',
    regions: 'Search a city, region or country',
    cities: 'Search a town or city',
    places: 'Search for a place',
  },
  intro: {
    all: { title: 'Where to today?', message: 'Find a playground, a museum or a whole city by its name.' },
    regions: { title: 'Where are you off to?', message: 'Type the name of a city, a region or a country.' },
    cities: { title: 'Find your town', message: 'Type its name, or the name of a bigger one nearby.' },
    places: { title: 'Find a place', message: 'Type its name, or a kind of place such as “playground”.' },
  },
  clearText: 'Clear search',
  country: 'Country',
  recent: 'Recent',
  clearRecent: 'Clear all',
  noResults: {
    title: 'Nothing found for “{{query}}”',
    message: 'Check the spelling, or try fewer words.',
  },
  noRecent: {
    title: 'No recent searches',
    message: 'Whatever you pick from a search is kept here, ready for when there’s no signal.',
  },
  offline: 'You’re offline. Search will be back when you reconnect.',
} as const;
