import { getDistanceMeters } from '@kinroam/domain/geo';
import {
  FACILITY_AREA_RADIUS_METERS,
  facilityAreaSchema,
  type FacilityArea,
  type FacilityTarget,
  type StopTarget,
} from '@kinroam/domain/suggestions';
import { DAY_MS } from '@kinroam/domain/time';
import { useCurrentUserStore } from '../../../services/currentUser';
import {
  CACHE_NAME_PREFIX,
  getUserStorageKey,
  listStorageKeys,
  readStoredValue,
  removeStoredValues,
  writeStoredValue,
} from '../../../services/storage';

/** Per user, in characters of JSON. It is apart from the offline cache, where browsing would evict the areas. */
export const STOP_AREA_BUDGET = 1_000_000;

const STOP_PREFIX = 'stop:';
const POSITION_MAX_AGE_MS = DAY_MS;
const STOP_MAX_AGE_MS = 7 * DAY_MS;

export type AreaFetcher = (target: FacilityTarget) => Promise<FacilityArea>;

function getAreaKey(userId: string | null, name: string): string {
  return getUserStorageKey(userId, `${CACHE_NAME_PREFIX}facilities:${name}`);
}

async function writeArea(userId: string | null, key: string, area: FacilityArea): Promise<void> {
  // A response that arrives after sign-out must not be stored.
  if (useCurrentUserStore.getState().userId === userId) await writeStoredValue(key, area);
}

async function readCurrentArea(
  key: string,
  target: FacilityTarget,
  maxAgeMs: number,
): Promise<FacilityArea | null> {
  const area = await readStoredValue(key, facilityAreaSchema);
  if (area === null || Date.now() - area.createdAt > maxAgeMs) return null;
  return getDistanceMeters(area.origin, target.origin) < FACILITY_AREA_RADIUS_METERS ? area : null;
}

/** Newest first. */
export async function readStoredAreas(userId: string | null): Promise<FacilityArea[]> {
  const keys = await listStorageKeys(getAreaKey(userId, ''));
  const areas = await Promise.all(keys.map((key) => readStoredValue(key, facilityAreaSchema)));
  return areas.filter((area) => area !== null).sort((first, second) => second.createdAt - first.createdAt);
}

/** Stores the area of the latest search, in place of the one before. */
export function storeSearchedArea(userId: string | null, area: FacilityArea): Promise<void> {
  return writeArea(userId, getAreaKey(userId, 'search'), area);
}

export async function syncPositionArea(
  userId: string | null,
  target: FacilityTarget,
  fetchArea: AreaFetcher,
): Promise<void> {
  const key = getAreaKey(userId, 'position');
  if (await readCurrentArea(key, target, POSITION_MAX_AGE_MS)) return;
  await writeArea(userId, key, await fetchArea(target));
}

/** Stores the areas of `targets` in order until `STOP_AREA_BUDGET` is used, then deletes those of other stops. */
export async function syncStopAreas(
  userId: string | null,
  targets: StopTarget[],
  fetchArea: AreaFetcher,
  signal: AbortSignal,
): Promise<void> {
  const retainedKeys = new Set<string>();
  let totalSize = 0;
  for (const { placeId, ...target } of targets) {
    const key = getAreaKey(userId, `${STOP_PREFIX}${placeId}:${target.startDate}`);
    const storedArea = await readCurrentArea(key, target, STOP_MAX_AGE_MS);
    const area = storedArea ?? (await fetchArea(target));
    totalSize += JSON.stringify(area).length;
    if (signal.aborted || totalSize > STOP_AREA_BUDGET) break;
    if (storedArea === null) await writeArea(userId, key, area);
    retainedKeys.add(key);
  }
  const storedKeys = await listStorageKeys(getAreaKey(userId, STOP_PREFIX));
  if (!signal.aborted) await removeStoredValues(storedKeys.filter((key) => !retainedKeys.has(key)));
}
