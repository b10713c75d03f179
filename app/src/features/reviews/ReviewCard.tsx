import { SUB_SCORE_NAMES, type ReviewAuthor, type ReviewView } from '@kinroam/domain/reviews';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ExpandableText } from '../../components/ExpandableText';
import { IconAvatar } from '../../components/IconAvatar';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatAgeBands } from '../../format/ageBands';
import { formatRelativeTime } from '../../format/dates';
import { joinDetails } from '../../format/lists';
import { useUserId } from '../../services/currentUser';
import { PhotoGrid } from '../photos/PhotoGrid';
import { ContentStatusBanner } from '../safety/ContentStatusBanner';
import { OtherReviewMenu, OwnReviewMenu } from './ReviewMenu';
import { StarRating } from './Stars';

function AuthorHeading({
  author,
  isOwn,
  detail,
}: {
  author: ReviewAuthor;
  isOwn: boolean;
  detail: string;
}): ReactElement {
  const { t } = useTranslation();
  const anonymousName = t(author.type === 'withheld' ? 'reviews.card.withheldAuthor' : 'safety.formerMember');
  const name = author.type === 'member' ? author.displayName : anonymousName;
  return (
    <>
      {author.type === 'member' ? <Avatar name={name} /> : <IconAvatar icon={UserRound} />}
      <View style={styles.name}>
        <Text variant="bodyStrong">{isOwn ? t('reviews.card.you') : name}</Text>
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      </View>
    </>
  );
}

interface ReviewCardProps {
  review: ReviewView;
  /** Replaces the author's name and avatar. It receives the review's date. */
  renderHeading?(detail: string): ReactNode;
}

export function ReviewCard({ review, renderHeading }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const userId = useUserId();
  const { author, childAgeBands, status } = review;
  const authorId = author.type === 'member' ? author.id : null;
  const isOwn = authorId !== null && authorId === userId;
  const detail = joinDetails([
    formatRelativeTime(review.createdAt),
    review.editedAt !== null && t('reviews.card.edited'),
  ]);
  const subScores = SUB_SCORE_NAMES.map((name) =>
    t('reviews.card.subScore', { label: t(`places.score.${name}`), score: review[name] }),
  );

  return (
    <Card>
      <View style={styles.header}>
        {renderHeading?.(detail) ?? <AuthorHeading author={author} isOwn={isOwn} detail={detail} />}
        {isOwn ? <OwnReviewMenu review={review} /> : <OtherReviewMenu review={review} />}
      </View>
      <ContentStatusBanner status={status} />
      <View style={styles.facts}>
        <StarRating score={review.score} />
        {childAgeBands.length > 0 && <Tag label={formatAgeBands(childAgeBands)} />}
      </View>
      {/* The key resets the expansion when a list recycles this card. */}
      <ExpandableText key={review.id} text={review.text} />
      <PhotoGrid photoIds={review.photoIds} ownerId={authorId} requiresToken={status !== 'visible'} />
      <Text variant="caption" tone="secondary">
        {joinDetails(subScores)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginEnd: -spacing.sm },
  name: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
}));
