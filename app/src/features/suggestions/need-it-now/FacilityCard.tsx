import type { Coordinates } from '@kinroam/domain/geo';
import { createDirectionsUrl } from '@kinroam/domain/google-maps';
import type { FacilityKind, NearbyFacility } from '@kinroam/domain/suggestions';
import { estimateTravelLeg } from '@kinroam/domain/trips';
import { t } from 'i18next';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useScaledLineCount } from '../../../components/useIsLargeText';
import { useOpenUrl } from '../../../components/useOpenUrl';
import { joinDetails } from '../../../format/lists';
import { formatDistance, formatDuration } from '../../../format/numbers';

import { useAppNavigation } from '../../../navigation/routes';
import { CategoryLabel } from '../../places/CategoryLabel';
import { formatAmenityEvidence } from '../../places/formatAmenityEvidence';
import { OpenStateLabel } from '../../places/OpenStateLabel';
import { PlaceThumbnail } from '../../places/PlaceThumbnail';

const PICTURE_SIZE = 76;

interface FacilityCardProps {
  nearby: NearbyFacility;
  kind: FacilityKind;
  origin: Coordinates;
  isNearest: boolean;
}

function formatEvidence({ evidence }: NearbyFacility, kind: FacilityKind): string | null {
  if (evidence === null) return kind === 'quiet_space' ? t('suggestions.facilities.usuallyQuiet') : null;
  return joinDetails([t(`vocabulary.amenities.${evidence.amenity}`), formatAmenityEvidence(evidence)]);
}

export function FacilityCard({ nearby, kind, origin, isNearest }: FacilityCardProps): ReactElement {
  const { facility, openState } = nearby;
  const navigation = useAppNavigation();
  const nameLineCount = useScaledLineCount(3);
  const openUrl = useOpenUrl();
  const { distanceMeters, durationMinutes, mode } = estimateTravelLeg(origin, facility, 'walking');
  const journey = t(`suggestions.facilities.${mode}`, { duration: formatDuration(durationMinutes) });
  const evidence = formatEvidence(nearby, kind);
  const navigateLabel = t('suggestions.facilities.navigateTo', { name: facility.name });
  const openDirections = (): void => openUrl(createDirectionsUrl([facility], mode));

  return (
    <Card isPadded={false} style={!isNearest && styles.row}>
      <Touchable
        onPress={() => navigation.navigate('PlaceDetail', { placeId: facility.id })}
        style={[styles.content, !isNearest && styles.text]}
      >
        {isNearest && <PlaceThumbnail place={facility} size={PICTURE_SIZE} />}
        <View style={styles.text}>
          <CategoryLabel category={facility.category} detail={formatDistance(distanceMeters)} />
          <Text variant={isNearest ? 'heading' : 'bodyStrong'} numberOfLines={nameLineCount}>
            {facility.name}
          </Text>
          <View style={styles.facts}>
            <Text variant="labelStrong">{journey}</Text>
            {openState.status === 'unknown' ? (
              <Text variant="label" tone="secondary">
                {t('suggestions.facilities.hoursUnknown')}
              </Text>
            ) : (
              <OpenStateLabel openState={openState} />
            )}
          </View>
          {evidence !== null && (
            <Text variant="caption" tone="secondary">
              {evidence}
            </Text>
          )}
        </View>
      </Touchable>
      {isNearest ? (
        <Button
          icon={Navigation}
          label={t('suggestions.facilities.navigate')}
          aria-label={navigateLabel}
          onPress={openDirections}
          style={styles.button}
        />
      ) : (
        <IconButton icon={Navigation} label={navigateLabel} onPress={openDirections} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.md },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  button: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
}));
