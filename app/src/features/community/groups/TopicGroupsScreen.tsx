import { TOPIC_GROUP_IDS, type TopicGroupId } from '@kinroam/domain/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../../components/Banner';
import { ListGroup } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../navigation/routes';
import { useFeedFilter } from '../feed/useFeedFilter';
import { TopicGroupRow } from './TopicGroupRow';

export function TopicGroupsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { setFilter } = useFeedFilter();

  function openGroup(groupId: TopicGroupId): void {
    setFilter(groupId);
    navigation.goBack();
  }

  return (
    <Screen title={t('community.groups.title')}>
      <OfflineBanner />
      <Text tone="secondary">{t('community.groups.introduction')}</Text>
      <ListGroup>
        {TOPIC_GROUP_IDS.map((groupId) => (
          <TopicGroupRow key={groupId} groupId={groupId} onPress={() => openGroup(groupId)} />
        ))}
      </ListGroup>
    </Screen>
  );
}
