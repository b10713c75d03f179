import { generateItineraryContract, type PlannedDay, type PlannerInput } from '@kinroam/domain/planner';
import { countStops, MAX_STOPS_PER_TRIP, type Trip } from '@kinroam/domain/trips';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../../services/services';
import { PLANNER_QUERY_OPTIONS } from '../usePlannerInput';

interface Itinerary {
  query: UseQueryResult<PlannedDay[]>;
  /** Changes the preview only. */
  replaceDay(day: PlannedDay): void;
}

/** Plans `dates`, and plans them again when the trip's settings change. */
export function useItinerary(trip: Trip, dates: string[], input: PlannerInput): Itinerary {
  const { callFunction } = useServices();
  const queryClient = useQueryClient();
  const [maxStopCount] = useState(MAX_STOPS_PER_TRIP - countStops(trip));
  const request = { ...input, destination: trip.destination, dates, maxStopCount };
  const queryKey = ['planner', 'itinerary', request];
  const query = useQuery({
    ...PLANNER_QUERY_OPTIONS,
    queryKey,
    queryFn: async () => (await callFunction(generateItineraryContract, request)).days,
  });

  function replaceDay(newDay: PlannedDay): void {
    queryClient.setQueryData<PlannedDay[]>(queryKey, (days) =>
      days?.map((day) => (day.date === newDay.date ? newDay : day)),
    );
  }

  return { query, replaceDay };
}
