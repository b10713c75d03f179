import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Screen } from '../../components/Screen';
import { useAccess } from '../auth/useAccess';
import { MessagesButton } from '../chat/MessagesButton';
import { InboxButton } from '../notifications/InboxButton';
import { CommunityInvitation } from './CommunityInvitation';
import { Feed } from './feed/Feed';
import { FeedFilterBar } from './feed/FeedFilterBar';
import { useFeedFilter } from './feed/useFeedFilter';
import { useGroupMembershipSync } from './groups/useGroupMemberships';
import { useOwnReactionSync } from './post/useReaction';

function FilteredFeed(): ReactElement {
  const { filter, groupIds, isLoaded } = useFeedFilter();
  useGroupMembershipSync();
  useOwnReactionSync();
  return (
    <>
      <FeedFilterBar />
      {isLoaded && <Feed key={`${filter}:${groupIds}`} filter={filter} groupIds={groupIds} />}
    </>
  );
}

export function CommunityScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('common.tabs.Community');

  if (useAccess('reader').needsOnboarding) {
    return (
      <Screen isTab title={title}>
        <CommunityInvitation />
      </Screen>
    );
  }

  const actions = (
    <View style={styles.actions}>
      <InboxButton />
      <MessagesButton />
    </View>
  );
  return (
    <Screen isTab title={title} actions={actions} isScrollable={false}>
      <FilteredFeed />
    </Screen>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  // The negative margin leaves the title room on a 320-point screen.
  actions: { flexDirection: 'row', gap: spacing.sm, marginStart: -spacing.md },
}));
