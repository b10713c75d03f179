import type { Post } from '@kinroam/domain/community';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { IconComponent } from '../../../components/Icon';
import { InlineIcon } from '../../../components/InlineIcon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatNumber } from '../../../format/numbers';
import { useReaction } from './useReaction';

interface CountButtonProps {
  icon: IconComponent;
  count: number;
  label: string;
  isSelected?: boolean;
  onPress?(): void;
}

function CountButton({ icon, count, label, isSelected, onPress }: CountButtonProps): ReactElement {
  const tone = isSelected ? 'danger' : 'secondary';
  return (
    <Touchable aria-label={label} disabled={!onPress} onPress={() => onPress?.()} style={styles.button}>
      <InlineIcon icon={icon} size={20} tone={tone} isFilled={isSelected} />
      {count > 0 && <Text tone={tone}>{formatNumber(count)}</Text>}
    </Touchable>
  );
}

export function PostActions({ post, onOpenComments }: { post: Post; onOpenComments?(): void }): ReactElement {
  const { t } = useTranslation();
  const { hasReacted, reactionCount, toggleReaction } = useReaction(post);
  return (
    <View style={styles.actions}>
      <CountButton
        icon={Heart}
        count={reactionCount}
        label={t(hasReacted ? 'community.post.unlike' : 'community.post.like', { count: reactionCount })}
        isSelected={hasReacted}
        onPress={toggleReaction}
      />
      <CountButton
        icon={MessageCircle}
        count={post.commentCount}
        label={t('community.post.commentCount', { count: post.commentCount })}
        onPress={onOpenComments}
      />
    </View>
  );
}

const styles = StyleSheet.create(({ spacing, touchTarget }) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  button: {
    minWidth: touchTarget,
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
}));
