import type { Dependencies } from '@kinroam/functions/core/dependencies';
import { seedConversations } from './seedConversations';
import { seedMembers } from './seedMembers';
import { seedPlaces } from './seedPlaces';
import { seedPosts } from './seedPosts';
import { seedRegions } from './seedRegions';
import { seedReports } from './seedReports';
import { seedReviews } from './seedReviews';
import { seedTrips } from './seedTrips';

/**
 * Runs each seed step that has not completed on this database, so that an interrupted seed resumes.
 * With a null `placeDataDirectory` the places come from the sample CSV.
 */
export async function seedDatabase(
  dependencies: Dependencies,
  placeDataDirectory: string | null,
): Promise<void> {
  const steps = {
    regions: () => seedRegions(dependencies, placeDataDirectory),
    places: () => seedPlaces(dependencies, placeDataDirectory),
    members: () => seedMembers(dependencies),
    reviews: () => seedReviews(dependencies, placeDataDirectory),
    trips: () => seedTrips(dependencies),
    posts: () => seedPosts(dependencies, placeDataDirectory),
    conversations: () => seedConversations(dependencies),
    reports: () => seedReports(dependencies),
  };

  for (const [name, runStep] of Object.entries(steps)) {
    const completionMarker = dependencies.firestore.collection('seedSteps').doc(name);
    if ((await completionMarker.get()).exists) continue;
    const startTime = Date.now();
    await runStep();
    await completionMarker.set({ completedAt: Date.now() });
    console.log(`Seeded ${name} in ${((Date.now() - startTime) / 1000).toFixed(1)} s`);
  }
}
