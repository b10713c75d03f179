import { hasFewPlaces, mergeExclusions, type PlannedDay, type PlannerInput } from '@kinroam/domain/planner';
import type { Trip } from '@kinroam/domain/trips';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '../../../components/Banner';
import { RecyclingList } from '../../../components/RecyclingList';
import { Text } from '../../../components/Text';
import { SettingsSummary } from '../settings/SettingsSummary';
import { PlannedDaySection } from './PlannedDaySection';
import { SwapSheet } from './SwapSheet';

interface PlanPreviewProps {
  trip: Trip;
  days: PlannedDay[];
  input: PlannerInput;
  onChangeDay(day: PlannedDay): void;
}

export function PlanPreview({ trip, days, input, onChangeDay }: PlanPreviewProps): ReactElement {
  const { t } = useTranslation();
  const [swapTarget, setSwapTarget] = useState<{ day: PlannedDay; stopIndex: number } | null>(null);
  // The planner's result decides this, not the stops that the parent leaves out afterwards.
  const [isSparse] = useState(() => hasFewPlaces(days));
  const baseName = (trip.settings.accommodation ?? trip.destination).name;
  const plannedPlaceIds = days.flatMap(({ stops }) => stops.map(({ place }) => place.id));

  return (
    <>
      <RecyclingList
        data={days}
        keyExtractor={({ date }) => date}
        ListHeaderComponent={
          <View style={styles.section}>
            <SettingsSummary trip={trip} />
            {isSparse && <Banner message={t('planner.plan.fewPlaces', { name: baseName })} />}
          </View>
        }
        ListFooterComponent={
          <Text variant="caption" tone="secondary" style={styles.section}>
            {t('planner.plan.estimates')}
          </Text>
        }
        renderItem={({ item: day }) => (
          <View style={styles.section}>
            <PlannedDaySection
              trip={trip}
              day={day}
              onSwap={(stopIndex) => setSwapTarget({ day, stopIndex })}
            />
          </View>
        )}
      />
      {swapTarget && (
        <SwapSheet
          request={{
            ...input,
            ...swapTarget,
            excludedPlaceIds: mergeExclusions(plannedPlaceIds, input.excludedPlaceIds),
          }}
          onSelect={(day) => {
            setSwapTarget(null);
            onChangeDay(day);
          }}
          onClose={() => setSwapTarget(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  section: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
