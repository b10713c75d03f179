import '@kinroam/app/src/theme/configureTheme';
import { registerApp } from '@kinroam/app/src/registerApp';
import { createPhoneServices } from '@kinroam/app/src/services/platform/createPhoneServices';
import { createServices } from '@kinroam/app/src/services/services';
import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { Platform } from 'react-native';
import { createBrowserServices } from './browser/createBrowserServices';
import { reportRootFontScale } from './browser/fontScale';
import { getFunctionsBaseUrl, LOOPBACK_HOST, PORTS, PROJECT_ID } from './emulatorSettings';
import mapPage from './generated/map.html';

const isBrowser = Platform.OS === 'web';
const host = (isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0]) ?? LOOPBACK_HOST;

const services = createServices(
  { firebase: { apiKey: 'emulator', projectId: PROJECT_ID }, functionsBaseUrl: getFunctionsBaseUrl(host) },
  isBrowser ? createBrowserServices(mapPage) : createPhoneServices(mapPage),
);
connectAuthEmulator(services.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
connectFirestoreEmulator(services.firestore, host, PORTS.firestore);

if (isBrowser) reportRootFontScale();
registerApp(services);
