import { getDistanceMeters, type Coordinates } from '@kinroam/domain/geo';
import type { Suggestion } from '@kinroam/domain/suggestions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../../components/Card';
import { ScoreLabel } from '../../../components/ScoreLabel';
import { SectionHeader } from '../../../components/SectionHeader';
import { TagList } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useIsLargeText, useScaledLineCount } from '../../../components/useIsLargeText';
import { formatDistance } from '../../../format/numbers';
import { useAppNavigation } from '../../../navigation/routes';
import { CategoryLabel } from '../../places/CategoryLabel';
import { OpenStateLabel } from '../../places/OpenStateLabel';
import { PlaceCard } from '../../places/PlaceCard';
import { PlaceCover } from '../../places/PlaceCover';
import { SavePlaceButton } from '../../saved-places/SavePlaceButton';
import { AddToTripButton } from '../../trips/AddToTripButton';
import { ReasonTags } from './ReasonTags';

const HIGHLIGHT_WIDTH = 264;
/** Leaves the edge of the next card in view. */
const LARGE_TEXT_WIDTH_RATIO = 0.85;
const HIGHLIGHT_COVER_ASPECT_RATIO = 2.4;

interface CardContext {
  origin: Coordinates;
  /** The open state of a saved list may be days old, so it is not shown. */
  isShowingSavedData: boolean;
}

export function SuggestionCard(props: CardContext & { suggestion: Suggestion }): ReactElement {
  const { suggestion, origin, isShowingSavedData } = props;
  const { openState, ...place } = suggestion.place;
  const navigation = useAppNavigation();
  return (
    <PlaceCard
      place={place}
      detail={formatDistance(getDistanceMeters(origin, place))}
      onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
      action={
        <View style={styles.actions}>
          <AddToTripButton isCompact place={place} />
          <SavePlaceButton place={place} />
        </View>
      }
    >
      {!isShowingSavedData && openState.status !== 'unknown' && (
        <View style={styles.openState}>
          <OpenStateLabel openState={openState} />
        </View>
      )}
      <ReasonTags reasons={suggestion.reasons} />
    </PlaceCard>
  );
}

function HighlightCard(props: CardContext & { suggestion: Suggestion }): ReactElement {
  const { place, reasons } = props.suggestion;
  const windowWidth = useWindowDimensions().width;
  const width = useIsLargeText() ? windowWidth * LARGE_TEXT_WIDTH_RATIO : HIGHLIGHT_WIDTH;
  const nameLineCount = useScaledLineCount(2);
  const navigation = useAppNavigation();
  return (
    <Card
      isPadded={false}
      onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
      style={{ width }}
    >
      <PlaceCover place={place} style={styles.highlightCover} />
      <View style={styles.highlightText}>
        <View style={styles.highlightFacts}>
          <CategoryLabel
            category={place.category}
            detail={formatDistance(getDistanceMeters(props.origin, place))}
          />
          <ScoreLabel score={place.score} reviewCount={place.reviewCount} />
        </View>
        <Text variant="bodyStrong" numberOfLines={nameLineCount}>
          {place.name}
        </Text>
        {!props.isShowingSavedData && <OpenStateLabel openState={place.openState} />}
        <TagList>
          <ReasonTags reasons={reasons} />
        </TagList>
      </View>
    </Card>
  );
}

/** The best place of each category, which the ranking alone would bury under the most common one. */
export function Highlights(props: CardContext & { highlights: Suggestion[] }): ReactElement {
  const { highlights, ...context } = props;
  const { t } = useTranslation();
  return (
    <View style={styles.highlights}>
      <SectionHeader title={t('suggestions.highlights')} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.carousel}>
        <View style={styles.carouselContent}>
          {highlights.map((suggestion) => (
            <HighlightCard key={suggestion.place.id} suggestion={suggestion} {...context} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  actions: { flexDirection: 'row', gap: spacing.sm },
  openState: { width: '100%', paddingBottom: 2 },
  highlights: { gap: spacing.sm, paddingVertical: spacing.sm },
  carousel: { marginHorizontal: -spacing.lg },
  carouselContent: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  highlightCover: { width: '100%', aspectRatio: HIGHLIGHT_COVER_ASPECT_RATIO },
  highlightText: { gap: spacing.xs, padding: spacing.md },
  highlightFacts: {
    // The height of the "New" tag, so that the names of neighbouring cards align.
    minHeight: spacing.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
