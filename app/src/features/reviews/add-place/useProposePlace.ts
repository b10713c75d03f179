import type { PlaceSnapshot } from '@kinroam/domain/places';
import { findSimilarPlacesContract, proposePlaceContract, type PlaceProposal } from '@kinroam/domain/reviews';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useServices } from '../../../services/services';
import { PROPOSED_PLACES_KEY } from '../reviewQueries';

interface Submission {
  proposal: PlaceProposal;
  /** The member has seen the similar places and says that this is another. */
  isKnownDistinct: boolean;
}

/** `placeId` is null when similar places stopped the proposal. */
interface SubmissionResult {
  placeId: string | null;
  similarPlaces: PlaceSnapshot[];
}

export function useProposePlace(): UseMutationResult<SubmissionResult, Error, Submission> {
  const { callFunction } = useServices();
  const queryClient = useQueryClient();
  const [placeId] = useState(randomUUID);

  return useMutation({
    async mutationFn({ proposal, isKnownDistinct }: Submission): Promise<SubmissionResult> {
      const similarPlaces = isKnownDistinct
        ? []
        : (await callFunction(findSimilarPlacesContract, proposal)).places;
      if (similarPlaces.length > 0) return { placeId: null, similarPlaces };

      await callFunction(proposePlaceContract, { ...proposal, placeId, confirmedPublicPlace: true });
      void queryClient.invalidateQueries({ queryKey: PROPOSED_PLACES_KEY });
      return { placeId, similarPlaces };
    },
  });
}
