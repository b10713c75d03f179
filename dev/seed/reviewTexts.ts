import type { Amenity, Category } from '@kinroam/domain/places';

// Model-written reviews of invented visits.

export interface FeaturedPlace {
  namePattern: RegExp;
  category: Category;
  amenities: Amenity[];
  texts: string[];
  /** File names under `photos/playgrounds` of the data directory, one for each of the first reviews. */
  photoNames?: string[];
}

export const FEATURED_PLACES: FeaturedPlace[] = [
  {
    namePattern: /^Koret/,
    category: 'playground',
    amenities: ['stroller_friendly', 'step_free', 'toilets', 'free_entry'],
    photoNames: ['climbing-wall.jpg', 'seesaw.jpg', 'spinning-circle.jpg'],
    texts: [
      'Bring a flattened cardboard box for the concrete slides. We meant to stay for an hour and left after three, with one very dusty, very happy child.',
      'The toddler corner is far enough from the big climbers that nobody gets flattened. The carousel next door makes a good bribe for leaving.',
      'Huge, so agree on a meeting spot with older ones. The rope tower was the favourite, and there is real shade along the edges for a picnic.',
      'Before ten on a weekday it is calm enough for a child who hates crowds. By noon on Saturday it is a different place altogether.',
      'The double buggy rolled everywhere without a fight. Sand gets into everything, so pack spare socks.',
      'Smooth paths right up to most of the equipment, which is rare. The toilets are a short roll away and were clean when we went.',
      'I brought my own children here and now I bring theirs. Plenty of benches with a clear view of the swings.',
      'Three children of three different ages and nobody asked to go home. The fog comes in fast, so take layers.',
    ],
  },
  {
    namePattern: /^Helen Diller Playground/,
    category: 'playground',
    amenities: ['stroller_friendly', 'toilets', 'changing_table'],
    photoNames: ['hopscotch.jpg'],
    texts: [
      'The giant slide is properly fast, and the view over the city keeps the grown-ups happy too.',
      'There is no fence and the mound hides half the playground, so a runner needs following. Wonderful otherwise.',
      'We go early, before the lawn fills up, and finish with ice cream down the hill.',
      'Soft surfaces everywhere and a boat to captain. Very little shade, so hats on.',
    ],
  },
  {
    namePattern: /^Exploratorium/,
    category: 'museum',
    amenities: ['stroller_friendly', 'step_free', 'changing_table', 'cafe', 'indoor'],
    texts: [
      'Everything is there to be touched, spun or splashed. We saw perhaps a third of it in four hours.',
      'Loud by late morning. The upstairs gallery at the far end is much calmer when someone needs a break.',
      'Our eldest announced that it would be boring and then had to be dragged away from the shadow wall.',
      'Not cheap, but the best rainy day in the city. Wide aisles and lockers by the door.',
    ],
  },
  {
    namePattern: /^California Academy of Sciences/,
    category: 'museum',
    amenities: ['stroller_friendly', 'step_free', 'changing_table', 'quiet_space', 'cafe'],
    texts: [
      'A butterfly landed on a sleeve in the rainforest dome and we have heard about it every day since.',
      'Go straight down to the aquarium when the doors open. The dim corner by the jellyfish is a lovely place to reset.',
      'Penguins, dinosaur bones and a room just for under-fives. Book the planetarium as soon as you arrive.',
      'Lifts to every floor, including the roof. The café is dear, but you can eat your own lunch in the garden.',
    ],
  },
  {
    namePattern: /^Randall Museum/,
    category: 'museum',
    amenities: ['stroller_friendly', 'sensory_friendly', 'quiet_space', 'free_entry'],
    texts: [
      'Small, free and never overwhelming. The model railway downstairs was the whole morning for us.',
      'The volunteers let the children take their time with the animals and answered every single question.',
      'Just the right size for the gap between breakfast and a nap. The hill is steep if you walk up.',
    ],
  },
  {
    namePattern: /^San Francisco Zoo/,
    category: 'zoo',
    amenities: ['stroller_friendly', 'changing_table', 'toilets', 'cafe'],
    texts: [
      'The little steam train and the goats beat every lion. It is colder than the rest of the city, so bring coats.',
      'Flat, with a very good playground in the middle for when the animals are all asleep.',
      'Lemurs were the surprise hit. Guard your sandwiches, because the gulls are professionals.',
    ],
  },
];

interface CategoryReviews {
  placeCount: number;
  amenities: Amenity[];
  openings: string[];
}

export const CATEGORY_REVIEWS: Partial<Record<Category, CategoryReviews>> = {
  playground: {
    placeCount: 14,
    amenities: ['stroller_friendly', 'fenced'],
    openings: [
      'A good mix of things for small and bigger children, and you can see all of it from one bench.',
      'The climbing frame kept ours busy for a solid hour.',
      'A friendly neighbourhood spot where somebody always has a spare spade.',
      'There is usually a short queue for the swings, but everyone takes turns.',
      'Well looked after, with soft ground under everything that is high.',
      'Our regular stop on the way home, and the slide still has not lost its charm.',
      'Easy to get into with a buggy, and there is room to park it.',
    ],
  },
  park: {
    placeCount: 5,
    amenities: ['stroller_friendly', 'quiet_space'],
    openings: [
      'Lots of grass for running off steam, and paths that suit a scooter.',
      'We brought a picnic and a ball and needed nothing else.',
      'Easy to find a quiet corner, even on a sunny day.',
      'Sticks, leaves and plenty of dogs to admire.',
    ],
  },
  museum: {
    placeCount: 3,
    amenities: ['step_free', 'changing_table'],
    openings: [
      'More here for children than we expected, and the staff were kind about the noise.',
      'About an hour is right before attention runs out.',
      'We made a game of finding the oddest thing in each room.',
    ],
  },
  library: {
    placeCount: 2,
    amenities: ['quiet_space', 'changing_table', 'stroller_friendly'],
    openings: [
      'A cosy children’s corner with picture books in several languages.',
      'Story time fills up, so come ten minutes early.',
      'Warm, calm and free, and nobody minds a wriggler.',
    ],
  },
  beach: {
    placeCount: 2,
    amenities: ['free_entry'],
    openings: [
      'Great for digging and kite flying. The water is too cold and rough for more than toes.',
      'We came home with pockets full of stones and shells.',
      'Leave the buggy in the car, because it will not cope with the sand.',
    ],
  },
  restaurant: {
    placeCount: 3,
    amenities: ['stroller_friendly'],
    openings: [
      'Quick service, which is all that matters with hungry children.',
      'They were happy to do a half portion and did not blink at the mess.',
      'A reliable treat after a long morning outside.',
    ],
  },
};

export const CLOSINGS_BY_SCORE: Record<number, string[]> = {
  5: [
    'We will be back next weekend.',
    'There were tears when it was time to leave.',
    'Worth crossing town for.',
    'One of our favourites.',
    'Everyone slept well afterwards.',
  ],
  4: [
    'Mornings are the quietest time.',
    'Parking is tricky, so take the bus if you can.',
    'It gets busy after school.',
    'Good for an easy hour or two.',
  ],
  3: [
    'It was a bit untidy on the day we went.',
    'Fine if you are nearby, but I would not make a special trip.',
  ],
};
