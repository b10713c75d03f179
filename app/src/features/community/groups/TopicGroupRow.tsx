import type { TopicGroupId } from '@kinroam/domain/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { TopicGroupIcon } from './TopicGroupIcon';
import { useGroupMembership } from './useGroupMemberships';

export function TopicGroupRow({
  groupId,
  onPress,
}: {
  groupId: TopicGroupId;
  onPress?(): void;
}): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { isMember, isSaving, toggleMembership } = useGroupMembership(groupId);
  const name = t(`community.topics.${groupId}.name`);
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <View style={!isLargeText && styles.summary}>
        <ListRow
          title={name}
          subtitle={t(`community.topics.${groupId}.description`)}
          leading={<TopicGroupIcon groupId={groupId} />}
          trailing={null}
          onPress={onPress}
        />
      </View>
      <Button
        isPill
        variant={isMember ? 'secondary' : 'primary'}
        label={t(isMember ? 'community.groups.joined' : 'community.groups.join')}
        aria-label={t(isMember ? 'community.groups.leaveGroup' : 'community.groups.joinGroup', { name })}
        isLoading={isSaving}
        onPress={toggleMembership}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  column: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  summary: { flex: 1 },
  // Both labels take the same width, so that the description does not wrap anew on joining.
  button: { minWidth: 70, paddingHorizontal: spacing.md },
}));
