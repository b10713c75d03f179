import { loadCityLocator } from './cityLocator';
import { getRegionExtent } from './regionExtent';

describe('loadCityLocator', () => {
  const cityLocator = loadCityLocator();

  test.each([
    ['San Francisco', { lat: 37.7596, lng: -122.4269 }],
    ['London', { lat: 51.4967, lng: -0.1764 }],
    ['New York City', { lat: 40.7829, lng: -73.9654 }],
    ['Heidelberg', { lat: 49.4106, lng: 8.7153 }],
  ])('names a point in %s after the city and not a district', (expectedName, coordinates) => {
    expect(cityLocator.findNearestCity(coordinates).name).toBe(expectedName);
  });

  test('prefers a city in the given country at a border', () => {
    expect(cityLocator.findNearestCity({ lat: 36.154, lng: -5.348 }, 'GI').countryCode).toBe('GI');
  });
});

describe('getRegionExtent', () => {
  test('centres a region that crosses the antimeridian', () => {
    const cities = [
      { lat: -17, lng: 177 },
      { lat: -17, lng: -179 },
    ];
    expect(getRegionExtent(cities, cities[0])).toEqual({ lat: -17, lng: 179, zoom: 6 });
  });

  test('limits the zoom of a region with one city', () => {
    const city = { lat: 43, lng: 7 };
    expect(getRegionExtent([city], city)).toEqual({ ...city, zoom: 10 });
  });
});
