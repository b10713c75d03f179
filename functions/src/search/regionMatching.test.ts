import { omitObscureMatches } from './regionMatching';

function listRemainingNames(query, populationsByName) {
  const matches = Object.entries(populationsByName).map(([name, population]) => ({
    value: { kind: 'city', name, population },
    score: 1,
  }));
  return omitObscureMatches(matches, query).map(({ value }) => value.name);
}

test('a town with the query as an alternate name is omitted beside a city of that name', () => {
  expect(listRemainingNames('madrid', { Madrid: 3_000_000, Waupun: 11_000 })).toEqual(['Madrid']);
});

test('a large city keeps its alternate name beside a town of that name', () => {
  expect(listRemainingNames('roma', { Roma: 7_000, Rome: 2_300_000 })).toEqual(['Roma', 'Rome']);
});

test('a town keeps its alternate name when other names only start with it', () => {
  expect(listRemainingNames('sitten', { Sittensen: 5_000, Sion: 30_000 })).toEqual(['Sittensen', 'Sion']);
});
