import type { QueueEntry } from '@kinroam/domain/moderation';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../../components/Card';
import { Tag, TagList } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useScaledLineCount } from '../../../components/useIsLargeText';
import { formatRelativeTime } from '../../../format/dates';
import { joinDetails } from '../../../format/lists';
import { useAppNavigation } from '../../../navigation/routes';
import { useUserId } from '../../../services/currentUser';
import { Byline } from '../Byline';
import { HidingTag, MemberTags, ReasonTags } from '../caseTags';

const EXCERPT_LINE_COUNT = 3;

/** Photos are only counted here, so that one that may identify a child is not on show in a list. */
export function QueueCard({ entry }: { entry: QueueEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const excerptLineCount = useScaledLineCount(EXCERPT_LINE_COUNT);
  const { target, author, snapshot, reporterCount, cursor } = entry;
  const isOwn = author?.id === useUserId();
  const hasExcerpt = target.type !== 'user' && target.type !== 'place' && snapshot.text !== '';
  const photoCount = snapshot.photoIds.length;
  const subject = target.type === 'place' ? snapshot.place?.locality : snapshot.place?.name;
  const detail = joinDetails([
    t(`moderation.targets.${target.type}`),
    subject,
    formatRelativeTime(cursor.queuedAt),
  ]);

  return (
    <Card
      onPress={isOwn ? undefined : () => navigation.navigate('ModerationCase', target)}
      style={styles.card}
    >
      <Byline summary={entry} detail={detail} />
      {hasExcerpt && <Text numberOfLines={excerptLineCount}>{snapshot.text}</Text>}
      <TagList>
        <ReasonTags {...entry} />
        <HidingTag {...entry} />
        {target.type === 'user' && author && <MemberTags {...author} />}
        {target.type === 'place' && snapshot.place && (
          <Tag label={t(`vocabulary.categories.${snapshot.place.category}`)} />
        )}
        {photoCount > 0 && <Tag icon={Images} label={t('moderation.photoCount', { count: photoCount })} />}
        {isOwn && <Tag label={t('moderation.ownCase')} />}
      </TagList>
      {reporterCount > 0 && (
        <Text variant="labelStrong" tone="secondary">
          {t('moderation.reporterCount', { count: reporterCount })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({ card: { gap: spacing.md } }));
