import { AMENITIES, type PlaceListing } from '@kinroam/domain/places';
import type { Writable } from 'node:stream';
import { once } from 'node:events';

/** `avgScore` and `updatedAt` are null because a dry run neither reads reviews nor writes. */
function formatJsonLine(listing: PlaceListing): string {
  const line = JSON.stringify({
    id: listing.id,
    sourceId: listing.sourceId,
    source: listing.source,
    name: listing.name,
    category: listing.category,
    lat: listing.lat,
    lng: listing.lng,
    address: listing.address,
    countryCode: listing.countryCode,
    amenities: AMENITIES.filter((amenity) => listing.sourceAmenities[amenity]),
    photoUrls: listing.photoUrls,
    avgScore: null,
    reviewCount: 0,
    updatedAt: null,
    locality: listing.locality,
    description: listing.description,
    ageBands: listing.ageBands,
    interests: listing.interests,
    openingHours: listing.openingHours,
    timeZone: listing.timeZone,
  });
  return `${line}\n`;
}

export async function printListings(listings: Iterable<PlaceListing>, output: Writable): Promise<void> {
  for (const listing of listings) {
    if (!output.write(formatJsonLine(listing))) await once(output, 'drain');
  }
}
