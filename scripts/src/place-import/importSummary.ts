import { formatCount } from '../support/progress';

export const SKIP_REASONS = [
  'adult',
  'closed',
  'customers_only',
  'distressing',
  'duplicate',
  'id_conflict',
  'invalid_row',
  'missing_geometry',
  'no_family_signal',
  'not_an_outing',
  'part_of_larger_place',
  'private',
  'unnamed',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** The reasons for which a place that an earlier import stored leaves the directory. */
const WITHDRAWAL_REASONS: SkipReason[] = ['adult', 'closed', 'distressing', 'private'];

export class ImportSummary {
  readonly skipCounts: Partial<Record<SkipReason, number>> = {};
  readonly withdrawnSourceIds = new Set<string>();
  readonly countryCodes = new Set<string>();
  placeCount = 0;

  recordPlace(countryCode: string): void {
    this.placeCount++;
    this.countryCodes.add(countryCode);
  }

  recordSkip(reason: SkipReason, sourceId?: string): void {
    this.skipCounts[reason] = (this.skipCounts[reason] ?? 0) + 1;
    if (sourceId !== undefined && WITHDRAWAL_REASONS.includes(reason)) this.withdrawnSourceIds.add(sourceId);
  }

  /** Returns the records for which `getSkipReason` returns null, and counts the others. */
  filterRecords<Source extends { sourceId: string }>(
    records: Source[],
    getSkipReason: (record: Source) => SkipReason | null,
  ): Source[] {
    return records.filter((record) => {
      const reason = getSkipReason(record);
      if (reason !== null) this.recordSkip(reason, record.sourceId);
      return reason === null;
    });
  }

  format(): string {
    const skipLines = Object.entries(this.skipCounts)
      .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
      .map(([reason, count]) => `Skipped, ${reason.replaceAll('_', ' ')}: ${formatCount(count)}`);
    const totalLines = [`Places: ${formatCount(this.placeCount)}`, `Countries: ${this.countryCodes.size}`];
    return [...totalLines, ...skipLines].join('\n');
  }
}
