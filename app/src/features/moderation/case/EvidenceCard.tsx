import type { CaseDetail, ContentSnapshot, ContextMessage } from '@kinroam/domain/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/ListRow';
import { TagList } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../format/dates';
import { joinDetails } from '../../../format/lists';
import { PhotoGrid } from '../../photos/PhotoGrid';
import { StarRating } from '../../reviews/Stars';
import { Byline, getAuthorName } from '../Byline';
import { MemberTags, ReasonTags } from '../caseTags';

function SnapshotBody({ snapshot }: { snapshot: ContentSnapshot }): ReactElement {
  const { place, score, text, photoIds } = snapshot;
  return (
    <>
      {place && <Text variant="labelStrong">{place.name}</Text>}
      {score !== null && <StarRating score={score} />}
      {text !== '' && <Text selectable>{text}</Text>}
      <PhotoGrid photoIds={photoIds} ownerId={null} requiresToken />
    </>
  );
}

function MessageExcerpt({ detail }: { detail: CaseDetail }): ReactElement {
  const { t } = useTranslation();

  function renderContext({ text, isFromAuthor }: ContextMessage, index: number): ReactElement {
    return (
      <View key={index} style={styles.message(isFromAuthor, false)}>
        <Text variant="captionStrong" tone="secondary">
          {isFromAuthor ? getAuthorName(detail) : t('moderation.case.otherSender')}
        </Text>
        <Text variant="label">{text}</Text>
      </View>
    );
  }

  return (
    <>
      {detail.contextMessages.filter(({ isBefore }) => isBefore).map(renderContext)}
      <View style={styles.message(true, true)}>
        <Text variant="captionStrong" tone="danger">
          {t('moderation.case.reportedMessage')}
        </Text>
        <Text selectable>{detail.snapshot.text}</Text>
      </View>
      {detail.contextMessages.filter(({ isBefore }) => !isBefore).map(renderContext)}
      <Text variant="caption" tone="secondary">
        {t('moderation.case.contextNote')}
      </Text>
    </>
  );
}

function isEdited(before: ContentSnapshot, after: ContentSnapshot): boolean {
  return (
    before.text !== after.text || before.score !== after.score || `${before.photoIds}` !== `${after.photoIds}`
  );
}

/** The content or member as reported, and any later edit. */
export function EvidenceCard({ detail }: { detail: CaseDetail }): ReactElement {
  const { t } = useTranslation();
  const { target, author, snapshot, current, reasons, holdReason } = detail;
  const isMember = target.type === 'user';
  const isRenamed = isMember && snapshot.text !== author?.displayName;

  return (
    <Card style={styles.card}>
      <Byline
        summary={detail}
        detail={joinDetails([author && t('moderation.joined', { date: formatDate(author.joinedAt) })])}
      />
      {target.type === 'message' && <MessageExcerpt detail={detail} />}
      {target.type !== 'message' && !isMember && <SnapshotBody snapshot={snapshot} />}
      {isRenamed && <Text variant="label">{t('moderation.case.reportedName', { name: snapshot.text })}</Text>}
      {current && !isMember && isEdited(snapshot, current.snapshot) && (
        <>
          <Divider />
          <Text variant="labelStrong" tone="caution">
            {t('moderation.case.editedSince')}
          </Text>
          <SnapshotBody snapshot={current.snapshot} />
        </>
      )}
      {(author || holdReason || reasons.length > 0) && (
        <TagList>
          <ReasonTags {...detail} />
          {author && (isMember || author.memberStatus !== 'active') && <MemberTags {...author} />}
        </TagList>
      )}
    </Card>
  );
}

const styles = StyleSheet.create(({ colors, spacing, radii }) => ({
  card: { gap: spacing.md },
  message: (isFromAuthor: boolean, isReported: boolean) => ({
    alignSelf: isFromAuthor ? 'flex-start' : 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: isReported ? colors.dangerTint : colors.fill,
  }),
}));
