import { getDistanceMeters, type Coordinates } from '@kinroam/domain/geo';
import { UNKNOWN_OPEN_STATE } from '@kinroam/domain/places';
import type { Suggestion } from '@kinroam/domain/suggestions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatDistance } from '../../../format/numbers';
import { useAppNavigation } from '../../../navigation/routes';
import { OpenStateLabel } from '../../places/OpenStateLabel';
import { PlaceCard } from '../../places/PlaceCard';
import { PlaceRow } from '../../places/PlaceRow';
import { SavePlaceButton } from '../../saved-places/SavePlaceButton';
import { AddToTripButton } from '../../trips/AddToTripButton';
import { ReasonTags } from './ReasonTags';

const HIGHLIGHT_WIDTH = 312;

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

/** The best place of each category, which the ranking alone would bury under the most common one. */
export function Highlights(props: CardContext & { highlights: Suggestion[] }): ReactElement {
  const { highlights, origin, isShowingSavedData } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.highlights}>
      <SectionHeader title={t('suggestions.highlights')} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.carousel}>
        <View style={styles.carouselContent}>
          {highlights.map(({ place, reasons }) => (
            <View key={place.id} style={styles.highlight}>
              <PlaceRow
                place={isShowingSavedData ? { ...place, openState: UNKNOWN_OPEN_STATE } : place}
                detail={formatDistance(getDistanceMeters(origin, place))}
                onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
              >
                <ReasonTags reasons={reasons} />
              </PlaceRow>
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }, runtime) => ({
  actions: { flexDirection: 'row', gap: spacing.sm },
  openState: { width: '100%', paddingBottom: 2 },
  highlights: { gap: spacing.sm, paddingTop: spacing.md },
  carousel: { marginHorizontal: -spacing.lg },
  carouselContent: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  highlight: { width: Math.min(HIGHLIGHT_WIDTH, runtime.screen.width - 3 * spacing.lg) },
}));
