import { getTextSkipReason } from './screenText';

test.each([
  ['Casino Luxembourg', '', null],
  ['Parco giochi al chiuso', '', null],
  ['Museo Archeologico Nazionale di Cassino', '', null],
  ['Tabakalera', '', null],
  ['Casino de Monte Carlo', '', 'adult'],
  ['Museu de l’Eròtica', '', 'adult'],
  ['Saffron Walden Museum', 'Museum in Essex', null],
  ['Peniscola Castle', '', null],
  ['Tuol Sleng', 'Genocide museum in Cambodia', 'distressing'],
  ['KZ-Gedenkstätte Dachau', '', 'distressing'],
  ['侵华日军南京大屠杀遇难同胞纪念馆', '', 'distressing'],
  ['Museu del Tabac', '', 'adult'],
  ['Музей русской водки', '', 'adult'],
  ['Museo della Tortura', '', 'distressing'],
  ['Museo de las Momias', '', 'distressing'],
  ['Ancien camp de concentration', '', 'distressing'],
  ['博物館網走監獄', '', 'distressing'],
  ['Museo Civico', 'Museum in Bassano del Grappa', null],
  ['Maison des Tortues', '', null],
  ['Museo de Bellas Artes de Viña del Mar', '', null],
  ['Tama Tech', 'Former Japanese amusement park', 'closed'],
  ['Woodward’s Gardens', '19th-century amusement park in San Francisco, California', 'closed'],
  ['Dreamland', 'Early 20th-century amusement park at Coney Island', 'closed'],
  ['Boston Museum', 'Theatre, zoo, and art museum in 19th-century Boston', 'closed'],
  ['Green Gables', '19th century farm in Prince Edward Island', null],
  ['Hamburger Bahnhof', 'Art museum in a former railway station', null],
])('a museum named "%s" (%s) has the skip reason %s', (name, description, expectedReason) => {
  expect(getTextSkipReason({ name, description, alternateNames: [], category: 'museum' })).toBe(
    expectedReason,
  );
});

test('a playground keeps a name that would exclude a museum', () => {
  const place = {
    name: 'Brewery Road Playground',
    description: '',
    alternateNames: [],
    category: 'playground',
  };
  expect(getTextSkipReason(place)).toBeNull();
});
