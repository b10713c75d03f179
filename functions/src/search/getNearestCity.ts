import { getNearestCityContract } from '@kinroam/domain/search';
import { definePublicOperation } from '../core/operation';
import { findNearestCity } from './findNearestCity';

export const getNearestCity = definePublicOperation(
  getNearestCityContract,
  async ({ firestore }, coordinates) => ({ city: await findNearestCity(firestore, coordinates) }),
);
