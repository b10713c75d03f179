import { roundCoordinates } from '@kinroam/domain/family';
import type { Coordinates } from '@kinroam/domain/geo';
import { getNearestCityContract, type Region } from '@kinroam/domain/search';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/services';

/** Null while it loads, when the request fails, and far from any settlement. */
export function useNearestCity(coordinates: Coordinates | null): Region | null {
  const { callFunction } = useServices();
  const roundedCoordinates = coordinates && roundCoordinates(coordinates);
  const { data } = useQuery({
    queryKey: ['nearestCity', roundedCoordinates],
    queryFn: roundedCoordinates ? () => callFunction(getNearestCityContract, roundedCoordinates) : skipToken,
    staleTime: Infinity,
  });
  return data?.city ?? null;
}
