import { TOPIC_GROUP_IDS } from '@kinroam/domain/community';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from '../../../components/Chip';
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

  // A group that was chosen on the Topic groups screen can be out of view.
  const scrollRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<FeedFilter, number>>>({});
  const selectedOffset = isTopicGroup(filter) ? chipOffsets[filter] : 0;
  useEffect(() => {
    if (selectedOffset !== undefined) scrollRef.current?.scrollTo({ x: selectedOffset });
  }, [selectedOffset]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <Chip
          icon={LayoutGrid}
          label={t('community.groups.browse')}
          onPress={() => navigation.navigate('TopicGroups')}
        />
        <View role="radiogroup" aria-label={t('community.feed.filters')} style={styles.options}>
          {options.map((option) => (
            <View
              key={option}
              onLayout={({ nativeEvent: { layout } }) =>
                setChipOffsets((offsets) => ({ ...offsets, [option]: layout.x }))
              }
            >
              <Chip
                role="radio"
                label={
                  isTopicGroup(option) ? t(`community.topics.${option}.name`) : t(`community.feed.${option}`)
                }
                isSelected={option === filter}
                onPress={() => setFilter(option)}
              />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  bar: { paddingBottom: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  options: { flexDirection: 'row', gap: spacing.sm },
}));
