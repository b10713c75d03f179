import { toMinuteOfDay } from '../time';
import { excludeRepeats, isMeal, type Candidate, type DayContext } from './candidates';
import type { PlannedStop } from './contracts';
import { VISIT_MINUTES } from './estimates';
import { DAY_END_MINUTE, LUNCH_START_RANGE, scheduleStop, type StartRange } from './scheduling';
import { getStopUtility, getUnservedPenalty, sortByUtility, type RatedCandidate } from './utility';

const PREFERRED_LUNCH_MINUTE = toMinuteOfDay('12:00');
const LATEST_MORNING_END_MINUTE = toMinuteOfDay('13:00');
const AFTERNOON_START_MINUTE = toMinuteOfDay('14:00');
/** Lunch and the way to it. */
const LUNCH_BREAK_MINUTES = VISIT_MINUTES.restaurant + 15;

export interface DayDraft {
  stops: PlannedStop[];
  /** From `buildDay`, the sum over the stops after the first. */
  utility: number;
}

type GetStartRange = (candidate: Candidate) => StartRange;

/** Appends the best candidate that fits and changes the category. Returns `draft` itself when none does. */
function appendBestStop(
  draft: DayDraft,
  candidates: RatedCandidate[],
  getStartRange: GetStartRange,
  context: DayContext,
): DayDraft {
  const places = draft.stops.map(({ place }) => place);
  const rankedCandidates = sortByUtility(
    excludeRepeats(candidates, places).filter(({ place }) => place.category !== places.at(-1)?.category),
    (candidate) =>
      getStopUtility(candidate, places, context) - getUnservedPenalty([...places, candidate.place], context),
  );
  for (const candidate of rankedCandidates) {
    const untimedStop = { place: candidate.place, schedule: candidate.getSchedule(context.date) };
    const stop = scheduleStop(untimedStop, draft.stops.at(-1), getStartRange(candidate), context);
    if (stop === null) continue;
    const utility = draft.utility + getStopUtility(candidate, places, context);
    return { stops: [...draft.stops, stop], utility };
  }
  return draft;
}

/** When the morning's visits must end. Lunch comes before a nap that would last beyond lunchtime. */
function getMorningEndMinute({ settings: { napWindow } }: DayContext): number {
  if (napWindow === null || toMinuteOfDay(napWindow.end) <= LATEST_MORNING_END_MINUTE) {
    return LATEST_MORNING_END_MINUTE;
  }
  return Math.min(LATEST_MORNING_END_MINUTE, toMinuteOfDay(napWindow.start) - LUNCH_BREAK_MINUTES);
}

export function countActivities(stops: PlannedStop[]): number {
  return stops.filter(({ place }) => !isMeal(place)).length;
}

/** Continues a day from `firstStop` with `nearbyCandidates`: the rest of the morning, lunch, the afternoon. */
export function buildDay(
  firstStop: PlannedStop,
  nearbyCandidates: RatedCandidate[],
  activityCount: number,
  context: DayContext,
): DayDraft {
  const activities = nearbyCandidates.filter(({ place }) => !isMeal(place));
  const meals = nearbyCandidates.filter(({ place }) => isMeal(place));
  const morningEndMinute = getMorningEndMinute(context);
  const getMorningRange: GetStartRange = ({ place }) => ({
    earliest: 0,
    latest: morningEndMinute - VISIT_MINUTES[place.category],
  });
  const lunchRange = {
    ...LUNCH_START_RANGE,
    earliest: Math.max(LUNCH_START_RANGE.earliest, Math.min(PREFERRED_LUNCH_MINUTE, morningEndMinute)),
  };
  const afternoonRange = { earliest: AFTERNOON_START_MINUTE, latest: DAY_END_MINUTE };

  function appendActivities(draft: DayDraft, targetCount: number, getStartRange: GetStartRange): DayDraft {
    if (countActivities(draft.stops) >= targetCount) return draft;
    const extendedDraft = appendBestStop(draft, activities, getStartRange, context);
    return extendedDraft === draft ? draft : appendActivities(extendedDraft, targetCount, getStartRange);
  }

  const morning = appendActivities(
    { stops: [firstStop], utility: 0 },
    Math.ceil(activityCount / 2),
    getMorningRange,
  );
  const morningWithLunch = appendBestStop(morning, meals, () => lunchRange, context);
  return appendActivities(morningWithLunch, activityCount, () => afternoonRange);
}
