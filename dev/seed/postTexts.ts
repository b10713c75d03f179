import type { TopicGroupId } from '@kinroam/domain/community';

// Invented, model-written posts. Members are named by their login.

export interface PostDescription {
  author: string;
  ageHours: number;
  groupId: TopicGroupId | null;
  text: string;
  reactionCount: number;
  placeNamePattern?: RegExp;
  /** Relative to `photos/` in the data directory. */
  photoPaths?: string[];
  comments?: [author: string, text: string][];
}

export const POSTS: PostDescription[] = [
  {
    author: 'quiet',
    ageHours: 2,
    groupId: 'sensory_needs',
    text: 'The first hour was calm enough for our eldest, and there is a quiet bench behind the aquarium when it all gets too much.',
    placeNamePattern: /^California Academy of Sciences/,
    reactionCount: 8,
    comments: [
      ['naps', 'Thank you, this is exactly what I needed to know. Is the rainforest dome loud?'],
      ['quiet', 'More humid than loud. It’s one way with a lift at the end, so talk it through first.'],
      ['parent', 'We found the roof lovely and quiet too.'],
    ],
  },
  {
    author: 'wheels',
    ageHours: 5,
    groupId: 'days_out',
    text: 'Any fenced playgrounds near the ferry? We have two hours to fill and a runner.',
    reactionCount: 2,
    comments: [
      ['twins', 'Sue Bierman is just across the road and has a gate.'],
      ['wheels', 'Perfect, heading there now.'],
    ],
  },
  {
    // Held, because a new account posts a link.
    author: 'new',
    ageHours: 7,
    groupId: 'babies',
    text: 'I’ve been keeping a list of cafés with room for a double buggy at buggy-cafes.example.com, if it helps anyone.',
    reactionCount: 0,
  },
  {
    author: 'boots',
    ageHours: 9,
    groupId: 'budget',
    text: 'Playground crawl, total cost one bag of satsumas. We let the children score each stop and the bars won by a mile.',
    photoPaths: ['playgrounds/horizontal-bar.jpg', 'playgrounds/funnel-ball.jpg'],
    reactionCount: 6,
    comments: [['abuela', 'Stealing the scorecard idea for Saturday.']],
  },
  {
    author: 'parent',
    ageHours: 20,
    groupId: 'rainy_days',
    text: 'Rained all Sunday and this saved us. Free to get in, live animals, and a model railway in the basement.',
    placeNamePattern: /^Randall Museum/,
    reactionCount: 5,
    comments: [
      ['dinosaur', 'Is there somewhere to eat a packed lunch?'],
      ['snacks', 'Tables by the café, and nobody minded our sandwiches.'],
    ],
  },
  {
    author: 'twins',
    ageHours: 30,
    groupId: 'flying',
    text: 'Eleven hours with two toddlers and we’re all still friends. What worked:\n\n• A night flight\n• Masking tape (really)\n• Boarding last, not first\n• Twice the snacks we thought we needed',
    reactionCount: 7,
    comments: [
      ['naps', 'Saving this for March. What did they do with the tape?'],
      ['twins', 'Stuck it down, peeled it up. For forty minutes.'],
    ],
  },
  {
    author: 'ramps',
    ageHours: 50,
    groupId: 'accessibility',
    text: 'Level from the tram stop to the last gallery, and most exhibits are low enough to use from a wheelchair.',
    placeNamePattern: /^Exploratorium/,
    reactionCount: 4,
  },
  {
    author: 'chapter',
    ageHours: 75,
    groupId: 'allergies',
    text: 'A card listing our allergies in the local language did more than any app. Every kitchen took it seriously. We laminated two.',
    reactionCount: 3,
  },
  {
    author: 'kites',
    ageHours: 100,
    groupId: 'teens',
    text: 'Gave our teenager the budget and the map for one day of the holiday. We ate far too many dumplings and it was the best day we had.',
    reactionCount: 4,
  },
  {
    author: 'dumpling',
    ageHours: 130,
    groupId: 'road_trips',
    text: 'New rule for long drives: stop at playgrounds, not service stations. Twenty minutes of climbing buys two quiet hours.',
    photoPaths: ['exif-gps/playground-tic-tac-toe.jpg'],
    reactionCount: 3,
  },
  {
    author: 'naps',
    ageHours: 150,
    groupId: 'babies',
    text: 'Smooth paths, plenty of shade and benches for feeding. One slow lap is exactly one nap.',
    placeNamePattern: /^San Francisco Botanical Garden/,
    reactionCount: 2,
  },
  {
    author: 'moderator',
    ageHours: 200,
    groupId: null,
    text: 'Welcome to everyone who joined this month. A reminder to keep children’s names and faces out of posts, and to report anything that doesn’t feel right.',
    reactionCount: 3,
  },
];
