import type { Coordinates } from '../geo';
import { toMinuteOfDay } from '../time';
import { estimateTravelLeg } from '../trips';
import { buildDay, type DayDraft } from './buildDay';
import type { CandidatePool } from './candidatePool';
import type { Candidate, DayContext } from './candidates';
import type { PlannedDay, PlannedStop } from './contracts';
import { DAY_END_MINUTE, scheduleStop } from './scheduling';
import { getUnservedPenalty, sortByUtility } from './utility';

const DRAFT_COUNT = 8;
const MAX_DRAFTS_PER_CATEGORY = 4;

const DEPARTURE_MINUTE = toMinuteOfDay('09:15');
const PREPARATION_MINUTES = 15;
const EARLIEST_START_MINUTE = toMinuteOfDay('09:45');
export const LATE_START_MINUTE = toMinuteOfDay('11:00');

/** For sharing a category with the anchor of the day before, and of the days before that. */
const REPETITION_PENALTIES = [0.3, 0.12, 0.05];
const MISSING_STOP_PENALTY = 0.2;
const LATE_START_PENALTY = 0.3;

export interface DayQuery extends DayContext {
  /** Where the family sets out from. */
  base: Coordinates;
  /** The minutes of `date` that have already passed at `base`. */
  elapsedMinutes: number;
  activityCount: number;
  earlierDays: PlannedDay[];
}

function getRepetitionPenalty({ place }: Candidate, { earlierDays }: DayQuery): number {
  return REPETITION_PENALTIES.filter(
    (_, index) => earlierDays.at(-1 - index)?.stops[0]?.place.category === place.category,
  ).reduce((sum, penalty) => sum + penalty, 0);
}

function scheduleAnchor({ place, getSchedule }: Candidate, query: DayQuery): PlannedStop | null {
  const { durationMinutes } = estimateTravelLeg(query.base, place, query.settings.travelMode);
  const departureMinute = Math.max(DEPARTURE_MINUTE, query.elapsedMinutes + PREPARATION_MINUTES);
  const earliest = Math.max(EARLIEST_START_MINUTE, departureMinute + durationMinutes);
  const untimedStop = { place, schedule: getSchedule(query.date) };
  return scheduleStop(untimedStop, undefined, { earliest, latest: DAY_END_MINUTE }, query);
}

/** What the rest of the day adds to its anchor. */
function getDraftUtility({ stops, utility }: DayDraft, query: DayQuery): number {
  const places = stops.map(({ place }) => place);
  const missingStopCount = query.activityCount + 1 - stops.length;
  const startsLate = stops.every(({ plannedTime }) => toMinuteOfDay(plannedTime) > LATE_START_MINUTE);
  return (
    utility / Math.max(1, stops.length - 1) -
    MISSING_STOP_PENALTY * missingStopCount -
    getUnservedPenalty(places, query) -
    (startsLate ? LATE_START_PENALTY : 0)
  );
}

/** Drafts a day around each of the best anchors, and returns the best. Empty when no anchor fits. */
export function planDay(pool: CandidatePool, query: DayQuery): PlannedStop[] {
  const anchors = pool.listAnchors().map((anchor) => ({
    anchor,
    utility: pool.getAnchorUtility(anchor) - getRepetitionPenalty(anchor, query),
  }));

  const drafts: DayDraft[] = [];
  for (const { anchor, utility } of sortByUtility(anchors, ({ utility }) => utility)) {
    const similarDrafts = drafts.filter(({ stops }) => stops[0]?.place.category === anchor.place.category);
    if (similarDrafts.length === MAX_DRAFTS_PER_CATEGORY) continue;
    const firstStop = scheduleAnchor(anchor, query);
    if (firstStop === null) continue;
    const draft = buildDay(firstStop, pool.listNeighbours(anchor), query.activityCount, query);
    drafts.push({ stops: draft.stops, utility: utility + getDraftUtility(draft, query) });
    if (drafts.length === DRAFT_COUNT) break;
  }
  return sortByUtility(drafts, ({ utility }) => utility)[0]?.stops ?? [];
}
