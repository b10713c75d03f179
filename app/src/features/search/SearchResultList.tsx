import { getDistanceMeters, type Coordinates } from '@kinroam/domain/geo';
import { getResultLocation, type Region, type SearchResult } from '@kinroam/domain/search';
import Building2 from 'lucide-react-native/icons/building-2';
import Globe from 'lucide-react-native/icons/globe';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconComponent } from '../../components/Icon';
import { ScoreLabel } from '../../components/ScoreLabel';
import { CATEGORY_ICONS } from '../../components/vocabularyIcons';
import { joinDetails } from '../../format/lists';
import { formatDistance } from '../../format/numbers';
import { SearchRow } from './SearchRow';

/** A nearer place shows its distance, and a more distant one its country. */
const MAX_DISPLAYED_DISTANCE_METERS = 50_000;
const REGION_ICONS: Record<Region['kind'], IconComponent> = {
  city: Building2,
  division: MapIcon,
  country: Globe,
};

function joinLocationNames(names: (string | null)[]): string {
  return [...new Set(names)].filter(Boolean).join(', ');
}

function RegionRow({ region, onPress }: { region: Region; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { kind, name, divisionName, countryName } = region;
  const subtitle = kind === 'country' ? t('search.country') : joinLocationNames([divisionName, countryName]);
  return <SearchRow icon={REGION_ICONS[kind]} title={name} subtitle={subtitle} onPress={onPress} />;
}

interface PlaceResultRowProps {
  result: Extract<SearchResult, { type: 'place' }>;
  origin: Coordinates | null;
  onPress(): void;
}

function PlaceResultRow({
  result: { place, countryName },
  origin,
  onPress,
}: PlaceResultRowProps): ReactElement {
  const { t } = useTranslation();
  const distanceMeters = origin ? getDistanceMeters(origin, place) : Infinity;
  const locationDetails =
    distanceMeters <= MAX_DISPLAYED_DISTANCE_METERS
      ? [place.locality, formatDistance(distanceMeters)]
      : [joinLocationNames([place.locality, countryName])];
  return (
    <SearchRow
      icon={CATEGORY_ICONS[place.category]}
      category={place.category}
      title={place.name}
      subtitle={joinDetails([t(`vocabulary.categories.${place.category}`), ...locationDetails])}
      action={place.score === null ? null : <ScoreLabel score={place.score} />}
      onPress={onPress}
    />
  );
}

interface SearchResultListProps {
  results: SearchResult[];
  origin: Coordinates | null;
  onSelect(result: SearchResult): void;
}

export function SearchResultList({ results, origin, onSelect }: SearchResultListProps): ReactElement {
  return (
    <View>
      {results.map((result) => {
        const { id } = getResultLocation(result);
        return result.type === 'region' ? (
          <RegionRow key={id} region={result.region} onPress={() => onSelect(result)} />
        ) : (
          <PlaceResultRow key={id} result={result} origin={origin} onPress={() => onSelect(result)} />
        );
      })}
    </View>
  );
}
