import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { createConnectivityService } from './connectivity';
import { linkService } from './links';
import { locationService } from './location';
import { createMapService } from './map';
import { photoService } from './photos';
import type { PlatformServices } from './platformServices';
import { sharingService } from './sharing';

export function createPhoneServices(mapPageAssetId: number): PlatformServices {
  return {
    authPersistence: getReactNativePersistence(AsyncStorage),
    connectivity: createConnectivityService(),
    links: linkService,
    location: locationService,
    map: createMapService(mapPageAssetId),
    photos: photoService,
    sharing: sharingService,
  };
}
