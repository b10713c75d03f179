import { account } from './account';
import { auth } from './auth';
import { chat } from './chat';
import { common } from './common';
import { community } from './community';
import { errors } from './errors';
import { family } from './family';
import { map } from './map';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { photos } from './photos';
import { places } from './places';
import { planner } from './planner';
import { profile } from './profile';
import { reviews } from './reviews';
import { safety } from './safety';
import { savedPlaces } from './savedPlaces';
import { search } from './search';
import { suggestions } from './suggestions';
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
  safety,
  notifications,
  chat,
  community,
  moderation,
  account,
  suggestions,
  planner,
  errors,
} as const;
