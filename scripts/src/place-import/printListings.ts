import { listAmenities, type PlaceListing } from '@kinroam/domain/places';
import type { Writable } from 'node:stream';
import { once } from 'node:events';

/** `avgScore` and `updatedAt` are null because a dry run neither reads reviews nor writes. */
function formatJsonLine(listing: PlaceListing): string {
  const { sourceAmenities, ...fields } = listing;
  const amenities = listAmenities({ sourceAmenities, amenityVotes: {} }, 'yes');
  return `${JSON.stringify({ ...fields, amenities, avgScore: null, reviewCount: 0, updatedAt: null })}\n`;
}

export async function printListings(listings: Iterable<PlaceListing>, output: Writable): Promise<void> {
  for (const listing of listings) {
    if (!output.write(formatJsonLine(listing))) await once(output, 'drain');
  }
}
