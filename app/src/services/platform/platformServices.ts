import type { Persistence } from 'firebase/auth';
import type { ConnectivityService } from './connectivity';
import type { LinkService } from './links';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { PhotoService } from './photos';
import type { SharingService } from './sharing';

/** The parts of the device that the app uses. An entry point supplies them. */
export interface PlatformServices {
  authPersistence: Persistence;
  connectivity: ConnectivityService;
  links: LinkService;
  location: LocationService;
  map: MapService;
  photos: PhotoService;
  sharing: SharingService;
}
