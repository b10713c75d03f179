import { correctCategory } from './correctCategory';

test.each([
  ['aquarium', 'Zoo Aquarium de Madrid', 'zoo'],
  ['aquarium', 'Anglesey Sea Zoo', 'aquarium'],
  ['aquarium', 'Stazione Zoologica Anton Dohrn', 'aquarium'],
  ['aquarium', 'Aquarium Zoo Leipzig', 'aquarium'],
  ['zoo', 'Sea Life Porto', 'aquarium'],
  ['zoo', 'Columbus Zoo and Aquarium', 'zoo'],
  ['theme_park', 'Jungle Soft Play', 'indoor_play'],
  ['theme_park', 'Pirate Minigolf', 'attraction'],
  ['restaurant', 'Zoo Café', 'restaurant'],
])('a %s named "%s" is a %s', (category, name, expectedCategory) => {
  expect(correctCategory(category, name)).toBe(expectedCategory);
});
