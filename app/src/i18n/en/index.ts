import { auth } from './auth';
import { common } from './common';
import { errors } from './errors';
import { family } from './family';
import { map } from './map';
import { photos } from './photos';
import { places } from './places';
import { profile } from './profile';
import { reviews } from './reviews';
import { savedPlaces } from './savedPlaces';
import { search } from './search';
import { trips } from './trips';
import { vocabulary } from './vocabulary';

export const en = {
  common,
  vocabulary,
  places,
  search,
  map,
  auth,
  family,
  savedPlaces,
  profile,
  photos,
  reviews,
  trips,
  errors,
} as const;
