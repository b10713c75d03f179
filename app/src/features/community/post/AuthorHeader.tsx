import type { Comment, Post } from '@kinroam/domain/community';
import type { ReportTarget } from '@kinroam/domain/safety';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Avatar } from '../../../components/Avatar';
import { MenuButton } from '../../../components/MenuButton';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatRelativeTime } from '../../../format/dates';
import { joinDetails } from '../../../format/lists';
import { useUserId } from '../../../services/currentUser';
import { useOpenDirectConversation } from '../../chat/useOpenDirectConversation';
import { MemberSheet } from '../../safety/MemberSheet';
import { useDisplayName } from '../../safety/useDisplayName';
import { useSafetyActions } from '../../safety/useSafetyActions';
import type { MemberIdentity } from '../../safety/useSetBlock';

interface AuthorHeaderProps {
  content: Post | Comment;
  avatarSize: number;
  groupName?: string;
  /** Replaces the menu of Report and Block when the user is the author. */
  ownMenu: ReactNode;
}

function AuthorName({
  content,
  avatarSize,
  groupName,
  displayName,
}: AuthorHeaderProps & { displayName: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const editedLabel = content.editedAt !== null && t('community.edited');
  return (
    <>
      {displayName === undefined ? (
        <Skeleton width={avatarSize} height={avatarSize} radius={avatarSize / 2} />
      ) : (
        <Avatar name={displayName} size={avatarSize} />
      )}
      <View style={styles.name}>
        <Text variant="bodyStrong">{displayName ?? ' '}</Text>
        <Text variant="caption" tone="secondary">
          {joinDetails([groupName, formatRelativeTime(content.createdAt), editedLabel])}
        </Text>
      </View>
    </>
  );
}

function OtherAuthorControls({
  content,
  author,
  children,
}: {
  content: Post | Comment;
  author: MemberIdentity;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const [isCardOpen, setIsCardOpen] = useState(false);
  const isComment = 'postId' in content;
  const target: ReportTarget = isComment
    ? { type: 'comment', id: content.id, parentId: content.postId }
    : { type: 'post', id: content.id, parentId: null };
  const safetyActions = useSafetyActions(target, author);
  const { openConversation, isOpening } = useOpenDirectConversation(author.id);
  const messageAction = { label: t('community.sendMessage'), icon: Send, onPress: openConversation };

  return (
    <>
      <Touchable
        accessibilityHint={t('community.memberHint')}
        onPress={() => setIsCardOpen(true)}
        style={styles.author}
      >
        {children}
      </Touchable>
      <MenuButton
        label={t(isComment ? 'community.comments.options' : 'community.post.options')}
        actions={safetyActions}
        isLoading={isOpening}
      />
      <MemberSheet
        member={author}
        messageAction={messageAction}
        isOpen={isCardOpen}
        onClose={() => setIsCardOpen(false)}
      />
    </>
  );
}

/** Who wrote a post or comment and when, with its menu. Another member's name opens their card. */
export function AuthorHeader(props: AuthorHeaderProps): ReactElement {
  const { content, ownMenu } = props;
  const { t } = useTranslation();
  const userId = useUserId();
  const displayName = useDisplayName(content.authorId);
  const authorName = <AuthorName {...props} displayName={displayName} />;
  const author = { id: content.authorId, displayName: displayName ?? t('safety.unknownMember') };

  return (
    // The key closes an open sheet when a list recycles this row for other content.
    <View key={content.id} style={styles.header}>
      {content.authorId === userId ? (
        <>
          <View style={styles.author}>{authorName}</View>
          {ownMenu}
        </>
      ) : (
        <OtherAuthorControls content={content} author={author}>
          {authorName}
        </OtherAuthorControls>
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ spacing, touchTarget }) => ({
  header: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.sm },
  author: { flex: 1, minHeight: touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
}));
