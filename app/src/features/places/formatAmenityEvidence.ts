import type { AmenityEvidence } from '@kinroam/domain/places';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { formatDate } from '../../format/dates';
import { joinDetails } from '../../format/lists';

function formatSource({ state, source, yesCount, noCount }: AmenityEvidence): string {
  if (state === 'unknown') return t('places.evidence.unknown');
  if (state === 'disputed') return t('places.evidence.disputed', { yesCount, noCount });
  if (source === 'category')
    return t(state === 'yes' ? 'places.evidence.typical' : 'places.evidence.notTypical');
  if (source === 'map_data')
    return t(state === 'yes' ? 'places.evidence.mapData' : 'places.evidence.mapDataDenied');
  return state === 'yes'
    ? t('places.evidence.confirmed', { count: yesCount })
    : t('places.evidence.denied', { count: noCount });
}

function formatLastVote(lastVotedAt: number, now: number): string {
  const style = dayjs(lastVotedAt).isSame(now, 'year') ? 'month' : 'monthAndYear';
  return t('places.evidence.lastVote', { month: formatDate(lastVotedAt, style) });
}

/** "14 parents confirmed · last in May". Evidence about allergies is never presented as an assurance. */
export function formatAmenityEvidence(evidence: AmenityEvidence, now = Date.now()): string {
  const { amenity, state, lastVotedAt } = evidence;
  return joinDetails([
    formatSource(evidence),
    lastVotedAt !== null && formatLastVote(lastVotedAt, now),
    amenity === 'allergy_aware' && state === 'yes' && t('places.evidence.allergyAdvice'),
  ]);
}
