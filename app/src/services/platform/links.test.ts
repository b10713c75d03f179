import { Linking, Platform } from 'react-native';
import appConfig from '../../../app.base.json';
import { linkService } from './links';

test('Google Maps is probed with a scheme that the app config declares', async () => {
  const [iosScheme] = appConfig.ios.infoPlist.LSApplicationQueriesSchemes;
  await linkService.isGoogleMapsInstalled();
  const [probedScheme] = Linking.canOpenURL.mock.lastCall[0].split(':');
  expect(probedScheme).toBe(Platform.select({ ios: iosScheme, android: 'google.navigation' }));
});
