import { AGE_BANDS, type AgeBand } from '@kinroam/domain/places';
import { t } from 'i18next';

function formatAgeRange(bands: AgeBand[]): string {
  const ages = bands.flatMap((band) => band.split('-'));
  const [youngestAge = ''] = ages;
  return bands.includes('13+') ? `${parseInt(youngestAge)}+` : `${youngestAge}–${ages.at(-1)}`;
}

/** "Ages 3–9", "Ages 0–2, 10+" or "All ages": adjacent bands merge. Empty for no bands. */
export function formatAgeBands(ageBands: readonly AgeBand[]): string {
  if (ageBands.length === 0) return '';
  if (AGE_BANDS.every((band) => ageBands.includes(band))) return t('vocabulary.allAges');

  const ranges: AgeBand[][] = [[]];
  for (const band of AGE_BANDS) {
    if (ageBands.includes(band)) ranges.at(-1)?.push(band);
    else ranges.push([]);
  }
  const ages = ranges.filter((range) => range.length > 0).map(formatAgeRange);
  return t('vocabulary.ages', { ages: ages.join(', ') });
}
