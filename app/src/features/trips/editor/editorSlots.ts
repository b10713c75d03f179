import type { Trip, TripStop } from '@kinroam/domain/trips';
import type { ReactNode } from 'react';
import type { SheetAction } from '../../../components/ActionSheet';

/** What features that build on trips add to the editor. */
export interface TripEditorSlots {
  /** Above the day cards. */
  renderOverviewActions?(trip: Trip): ReactNode;
  /** Pill buttons beside "Add stop". */
  renderDayActions?(trip: Trip, dayIndex: number): ReactNode;
  /** The texts of caution tags, by stop id. */
  getStopWarnings?(trip: Trip, dayIndex: number): Record<string, string[]>;
  /** Rows in the trip's menu. */
  listTripActions?(trip: Trip): SheetAction[];
  /** Rows in a stop's sheet. */
  listStopActions?(trip: Trip, stop: TripStop): SheetAction[];
}
