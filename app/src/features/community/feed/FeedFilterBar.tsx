import { TOPIC_GROUP_IDS } from '@kinroam/domain/community';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from '../../../components/Chip';
import { ScrollingChips } from '../../../components/ScrollingChips';
import { useAppNavigation } from '../../../navigation/routes';
import { useJoinedGroupIds } from '../groups/useGroupMemberships';
import { isTopicGroup, useFeedFilter, type FeedFilter } from './useFeedFilter';

export function FeedFilterBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { filter, setFilter } = useFeedFilter();
  const hasJoinedGroups = useJoinedGroupIds().length > 0;
  const options: FeedFilter[] = hasJoinedGroups
    ? ['all', 'joined', ...TOPIC_GROUP_IDS]
    : ['all', ...TOPIC_GROUP_IDS];

  return (
    <ScrollingChips
      role="radiogroup"
      label={t('community.feed.filters')}
      leading={
        <Chip
          icon={LayoutGrid}
          label={t('community.groups.browse')}
          onPress={() => navigation.navigate('TopicGroups')}
        />
      }
      chips={options.map((option) => ({
        label: isTopicGroup(option) ? t(`community.topics.${option}.name`) : t(`community.feed.${option}`),
        isSelected: option === filter,
        onPress: () => setFilter(option),
      }))}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create(({ spacing }) => ({ bar: { marginBottom: spacing.sm } }));
