import './src/theme/configureTheme';
import Constants from 'expo-constants';
import mapPage from './generated/map.html';
import { registerApp } from './src/registerApp';
import { parseAppConfig } from './src/services/config';
import { createServices } from './src/services/services';
import { createPhoneServices } from './src/services/platform/createPhoneServices';

const config = parseAppConfig(Constants.expoConfig?.extra);

registerApp(createServices(config, createPhoneServices(mapPage)));
