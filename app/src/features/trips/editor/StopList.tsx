import { useState, type ReactElement } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';
import { playHaptic } from '../../../components/haptics';
import { ANIMATION_DURATION_MS, SPACING } from '../../../theme/tokens';
import { StopRow } from './StopRow';
import type { TimelineItem } from './timeline';

/** Short, because only the handle starts a drag; above zero, so that a swipe across it still scrolls. */
const DRAG_DELAY_MS = 100;

interface StopListProps {
  items: TimelineItem[];
  canEdit: boolean;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onPress(stopId: string): void;
  /** Resolves to whether the move was saved. */
  onMove(stopId: string, index: number): Promise<boolean>;
}

export function StopList({ items, scrollRef, ...rowProps }: StopListProps): ReactElement {
  // The grid keeps a dropped order until its data changes, so a failed move mounts it again.
  const [failedMoveCount, setFailedMoveCount] = useState(0);

  async function saveDrop({
    key,
    fromIndex,
    toIndex,
  }: SortableGridDragEndParams<TimelineItem>): Promise<void> {
    playHaptic('impact');
    if (fromIndex !== toIndex && !(await rowProps.onMove(key, toIndex)))
      setFailedMoveCount(failedMoveCount + 1);
  }

  return (
    <Sortable.Grid
      key={failedMoveCount}
      data={items}
      keyExtractor={({ stop }) => stop.id}
      renderItem={({ item }) => <StopRow item={item} {...rowProps} />}
      columns={1}
      rowGap={SPACING.sm}
      customHandle
      scrollableRef={scrollRef}
      overDrag="vertical"
      dragActivationDelay={DRAG_DELAY_MS}
      activationAnimationDuration={ANIMATION_DURATION_MS}
      dropAnimationDuration={ANIMATION_DURATION_MS}
      activeItemScale={1.02}
      activeItemShadowOpacity={0}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      onDragStart={() => playHaptic('impact')}
      onOrderChange={() => playHaptic('selection')}
      onDragEnd={(params) => void saveDrop(params)}
    />
  );
}
