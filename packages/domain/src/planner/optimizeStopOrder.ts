import { getDistanceMeters, type Coordinates } from '../geo';

interface RoutedStop {
  place: Coordinates;
  plannedTime: string | null;
}

interface PartialRoute<Stop> {
  stops: Stop[];
  /** Bit `n` is set when the stop at index `n` of the input is in `stops`. */
  visitedBits: number;
  distanceMeters: number;
}

/** Ten untimed stops have at most 1,260 partial routes of one length, so the search is exact up to ten. */
const MAX_PARTIAL_ROUTE_COUNT = 1_260;
/** A smaller saving is not worth changing the parent's order. */
const MIN_SAVING_FRACTION = 0.01;

function getLegMeters(from: Coordinates | null, to: Coordinates | null): number {
  return from === null || to === null ? 0 : getDistanceMeters(from, to);
}

/** The great-circle length of the route through `stops`, from `base` and back when there is one. */
export function getRouteMeters(stops: Pick<RoutedStop, 'place'>[], base: Coordinates | null): number {
  const points = [base, ...stops.map(({ place }) => place), base];
  return points.reduce((sum, point, index) => sum + getLegMeters(points[index - 1] ?? null, point), 0);
}

/** Extends each route by one stop. Of the routes with the same stops and last stop, the shortest is kept. */
function extendRoutes<Stop extends RoutedStop>(
  routes: PartialRoute<Stop>[],
  stops: Stop[],
  currentStop: Stop,
  base: Coordinates | null,
): PartialRoute<Stop>[] {
  const routesByState = new Map<number, PartialRoute<Stop>>();
  for (const [stopIndex, stop] of stops.entries()) {
    const canTakeSlot =
      stop === currentStop || (stop.plannedTime === null && currentStop.plannedTime === null);
    if (!canTakeSlot) continue;
    for (const route of routes) {
      const visitedBits = route.visitedBits | (1 << stopIndex);
      if (visitedBits === route.visitedBits) continue;
      const distanceMeters =
        route.distanceMeters + getLegMeters(route.stops.at(-1)?.place ?? base, stop.place);
      const stateKey = visitedBits * stops.length + stopIndex;
      if (distanceMeters >= (routesByState.get(stateKey)?.distanceMeters ?? Infinity)) continue;
      routesByState.set(stateKey, { stops: [...route.stops, stop], visitedBits, distanceMeters });
    }
  }
  return [...routesByState.values()]
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, MAX_PARTIAL_ROUTE_COUNT);
}

/**
 * Orders the untimed stops of a day for the shortest route, by Held-Karp with a beam limit. A timed stop
 * keeps its index. Returns `stops` itself when no order is noticeably shorter.
 */
export function optimizeStopOrder<Stop extends RoutedStop>(stops: Stop[], base: Coordinates | null): Stop[] {
  let routes: PartialRoute<Stop>[] = [{ stops: [], visitedBits: 0, distanceMeters: 0 }];
  for (const currentStop of stops) routes = extendRoutes(routes, stops, currentStop, base);

  let bestStops = stops;
  let bestMeters = getRouteMeters(stops, base) * (1 - MIN_SAVING_FRACTION);
  for (const route of routes) {
    const routeMeters = getRouteMeters(route.stops, base);
    if (routeMeters < bestMeters) [bestStops, bestMeters] = [route.stops, routeMeters];
  }
  return bestStops;
}

export function canReorderStops(stops: RoutedStop[]): boolean {
  return stops.length > 2 && stops.filter(({ plannedTime }) => plannedTime === null).length > 1;
}
