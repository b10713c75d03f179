import type { PlatformServices } from '@kinroam/app/src/services/platform/platformServices';
import { browserLocalPersistence } from 'firebase/auth';
import { browserConnectivityService } from './connectivity';
import { browserLinkService } from './links';
import { browserLocationService } from './location';
import { createBrowserMapService } from './map';
import { browserPhotoService } from './photos';
import { browserSharingService } from './sharing';

/** Stand-ins for the phone's services, for looking at the app in a browser. */
export function createBrowserServices(mapPageAssetId: number): PlatformServices {
  return {
    authPersistence: browserLocalPersistence,
    connectivity: browserConnectivityService,
    links: browserLinkService,
    location: browserLocationService,
    map: createBrowserMapService(mapPageAssetId),
    photos: browserPhotoService,
    sharing: browserSharingService,
  };
}
