import '@kinroam/app/src/theme/configureTheme';
import { registerApp } from '@kinroam/app/src/registerApp';
import { createPhoneServices } from '@kinroam/app/src/services/platform/createPhoneServices';
import { createServices } from '@kinroam/app/src/services/services';
import { Asset } from 'expo-asset';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { Platform } from 'react-native';
import { createBrowserServices } from './browser/createBrowserServices';
import { reportRootFontScale } from './browser/fontScale';
import { getFunctionsBaseUrl, PORTS, PROJECT_ID } from './emulatorSettings';
import mapPage from './generated/map.html';

const isBrowser = Platform.OS === 'web';
// Metro serves the map page from the machine that also runs the emulators.
const host = isBrowser ? location.hostname : new URL(Asset.fromModule(mapPage).uri).hostname;

const services = createServices(
  { firebase: { apiKey: 'emulator', projectId: PROJECT_ID }, functionsBaseUrl: getFunctionsBaseUrl(host) },
  isBrowser ? createBrowserServices(mapPage) : createPhoneServices(mapPage),
);
connectAuthEmulator(services.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
connectFirestoreEmulator(services.firestore, host, PORTS.firestore);

if (isBrowser) reportRootFontScale();
registerApp(services);
