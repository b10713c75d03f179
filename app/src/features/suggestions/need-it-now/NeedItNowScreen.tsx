import { FACILITY_KINDS, type FacilityKind } from '@kinroam/domain/suggestions';
import { SECOND_MS } from '@kinroam/domain/time';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from '../../../components/Chip';
import type { IconComponent } from '../../../components/Icon';
import { LocationPermissionSheet } from '../../../components/LocationPermissionSheet';
import { Screen } from '../../../components/Screen';
import { ScrollingChips } from '../../../components/ScrollingChips';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { AMENITY_ICONS, CATEGORY_ICONS } from '../../../components/vocabularyIcons';
import { useRouteParams } from '../../../navigation/routes';
import { useDebouncedValue } from '../../../services/useDebouncedValue';
import { useDevicePosition } from '../../../services/useDevicePosition';
import { PlaceListSkeleton } from '../../places/PlaceListSkeleton';
import { FacilityList } from './FacilityList';

/** After this long without a fix, the search starts from the first of the route's locations. */
const POSITION_TIMEOUT_MS = 2 * SECOND_MS;

const KIND_ICONS: Record<FacilityKind, IconComponent> = {
  toilet: AMENITY_ICONS.toilets,
  changing_table: AMENITY_ICONS.changing_table,
  quiet_space: AMENITY_ICONS.quiet_space,
  playground: CATEGORY_ICONS.playground,
  food: CATEGORY_ICONS.restaurant,
};

/** Every kind is in view, unless large text would push the nearest result off the screen. */
function KindChips({
  value,
  onChange,
}: {
  value: FacilityKind;
  onChange(kind: FacilityKind): void;
}): ReactElement {
  const { t } = useTranslation();
  const label = t('suggestions.facilities.kindLabel');
  const chips = FACILITY_KINDS.map((kind) => ({
    icon: KIND_ICONS[kind],
    label: t(`suggestions.facilities.kinds.${kind}`),
    isSelected: kind === value,
    onPress: () => onChange(kind),
  }));

  if (useIsLargeText())
    return <ScrollingChips role="radiogroup" label={label} chips={chips} style={styles.fullWidth} />;
  return (
    <View role="radiogroup" aria-label={label} style={styles.kinds}>
      {chips.map((chipProps) => (
        <Chip key={chipProps.label} {...chipProps} role="radio" />
      ))}
    </View>
  );
}

export function NeedItNowScreen(): ReactElement {
  const { t } = useTranslation();
  const { locations } = useRouteParams<'NeedItNow'>();
  const { position, isLocating } = useDevicePosition({ isWatching: true });
  const isPositionOverdue = useDebouncedValue(isLocating, POSITION_TIMEOUT_MS, false);
  const [kind, setKind] = useState<FacilityKind>('toilet');
  const [locationIndex, setLocationIndex] = useState<number | null>(null);
  const [isPermissionSheetOpen, setIsPermissionSheetOpen] = useState(false);
  const isWaiting = locationIndex === null && isLocating && !isPositionOverdue;
  const origin = (locationIndex === null ? position : locations[locationIndex]) ?? locations[0];

  function selectPosition(): void {
    setLocationIndex(null);
    setIsPermissionSheetOpen(position === null);
  }

  const positionChip = {
    icon: LocateFixed,
    label: t('suggestions.facilities.myLocation'),
    isSelected: isWaiting || origin === position,
    onPress: selectPosition,
  };
  const locationChips = locations.map((location, index) => ({
    icon: MapPin,
    label: location.name,
    isSelected: !isWaiting && origin === location,
    onPress: () => setLocationIndex(index),
  }));

  return (
    <Screen title={t('suggestions.facilities.title')}>
      <KindChips value={kind} onChange={setKind} />
      <View>
        <Text variant="captionStrong" tone="secondary">
          {t('suggestions.facilities.originLabel')}
        </Text>
        <ScrollingChips
          role="radiogroup"
          label={t('suggestions.facilities.originLabel')}
          chips={[positionChip, ...locationChips]}
          style={styles.fullWidth}
        />
      </View>
      {isWaiting ? (
        <PlaceListSkeleton hasHeading />
      ) : (
        <FacilityList key={locationIndex} kind={kind} origin={origin} onKindChange={setKind} />
      )}
      <LocationPermissionSheet
        isOpen={isPermissionSheetOpen}
        onClose={() => setIsPermissionSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  kinds: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  fullWidth: { marginHorizontal: -spacing.lg },
}));
