import { MAX_QUEUE_COUNT, QUEUE_NAMES, type QueueName } from '@kinroam/domain/moderation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState } from '../../../components/EmptyState';
import { LiveListView } from '../../../components/LiveListView';
import { Screen } from '../../../components/Screen';
import { ScrollingChips } from '../../../components/ScrollingChips';
import { joinDetails } from '../../../format/lists';
import { CardSeparator } from '../../reviews/ListLayout';
import { usePullToRefresh } from '../../reviews/usePullToRefresh';
import { MODERATION_KEY, useQueue, useQueueCounts } from '../moderationQueries';
import { QueueCard } from './QueueCard';

const EMPTY_SCENES = {
  reports: 'park',
  held: 'library',
  members: 'playground',
  places: 'beach',
  restricted: 'park',
} as const;

function formatQueueCount(count = 0): string {
  if (count === 0) return '';
  return count < MAX_QUEUE_COUNT ? `${count}` : `${MAX_QUEUE_COUNT}+`;
}

function QueueTabs({
  value,
  onChange,
}: {
  value: QueueName;
  onChange(queue: QueueName): void;
}): ReactElement {
  const { t } = useTranslation();
  const counts = useQueueCounts();
  return (
    <ScrollingChips
      role="tablist"
      label={t('moderation.title')}
      chips={QUEUE_NAMES.map((queue) => ({
        label: joinDetails([t(`moderation.queues.${queue}.label`), formatQueueCount(counts[queue])]),
        isSelected: queue === value,
        onPress: () => onChange(queue),
      }))}
      style={styles.tabs}
    />
  );
}

function QueueList({ queue }: { queue: QueueName }): ReactElement {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh([MODERATION_KEY]);
  return (
    <LiveListView
      list={useQueue(queue)}
      keyExtractor={({ target }) => `${target.type}/${target.parentId}/${target.id}`}
      renderItem={({ item }) => <QueueCard entry={item} />}
      ItemSeparatorComponent={CardSeparator}
      // A new urgent case enters at the top, and must not be left above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      {...refreshProps}
      emptyState={
        <EmptyState
          scene={EMPTY_SCENES[queue]}
          title={t(`moderation.queues.${queue}.emptyTitle`)}
          message={t(`moderation.queues.${queue}.emptyMessage`)}
          action={{ label: t('moderation.refresh'), onPress: refreshProps.onRefresh }}
        />
      }
    />
  );
}

export function QueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<QueueName>('reports');
  return (
    <Screen title={t('moderation.title')} isScrollable={false}>
      <QueueTabs value={queue} onChange={setQueue} />
      <QueueList key={queue} queue={queue} />
    </Screen>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  tabs: { marginBottom: spacing.md },
}));
