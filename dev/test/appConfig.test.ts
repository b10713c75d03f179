import { writeProductionMapPage } from '../../app/map-page/writeMapPage';
import { parseAppConfig } from '../../app/src/services/config';

const SETTINGS = {
  FIREBASE_API_KEY: 'test-key',
  FIREBASE_PROJECT_ID: 'demo-kinroam',
  FUNCTIONS_BASE_URL: 'https://functions.test',
};

function loadExpoConfig(environment) {
  jest.replaceProperty(process, 'env', environment);
  jest.resetModules();
  return require('../../app/app.config');
}

afterEach(() => jest.restoreAllMocks());

test('the app reads the settings of its build', () => {
  expect(parseAppConfig(loadExpoConfig(SETTINGS).extra)).toEqual({
    firebase: { apiKey: 'test-key', projectId: 'demo-kinroam' },
    functionsBaseUrl: 'https://functions.test',
  });
});

test.each(Object.keys(SETTINGS))('a build fails without %s', (name) => {
  expect(() => loadExpoConfig({ ...SETTINGS, [name]: '' })).toThrow(`${name} is not set.`);
});

test.each([
  ['FIREBASE_API_KEY', 'apiKey: "key"'],
  ['FIREBASE_PROJECT_ID', 'My Project'],
  ['FUNCTIONS_BASE_URL', 'http://functions.test'],
  ['FUNCTIONS_BASE_URL', 'https://functions.test/'],
])('a build fails with %s=%j', (name, value) => {
  expect(() => loadExpoConfig({ ...SETTINGS, [name]: value })).toThrow(`${name} must be`);
});

test.each([null, 'sk.secret'])('the map page is not built with the token %j', async (accessToken) => {
  await expect(writeProductionMapPage(accessToken, 'map.html')).rejects.toThrow('MAPBOX_ACCESS_TOKEN');
});

test('an app without an embedded config fails at start with the name of each setting', () => {
  expect(() => parseAppConfig(undefined)).toThrow(new RegExp(Object.keys(SETTINGS).join('.*'), 's'));
});
