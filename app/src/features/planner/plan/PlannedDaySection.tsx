import { getDayGaps, getStopRole, type PlannedDay } from '@kinroam/domain/planner';
import { countDaysBetween } from '@kinroam/domain/time';
import { estimateTravelLeg, getNapIndex, type Trip } from '@kinroam/domain/trips';
import Sandwich from 'lucide-react-native/icons/sandwich';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '../../../components/Banner';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { formatAgeBands } from '../../../format/ageBands';
import { LegLine, NapLine, StopMarker, TimelineLine } from '../../trips/editor/TimelineParts';
import { formatDayTitle } from '../../trips/formatTrip';
import { useChildren } from '../usePlannerInput';
import { PlannedStopCard } from './PlannedStopCard';

function DayGaps({ day: { stops, isLate } }: { day: PlannedDay }): ReactNode {
  const { t } = useTranslation();
  const { lacksLunch, unservedAgeBands } = getDayGaps(stops, useChildren());
  if (isLate) {
    return (
      <Banner
        tone="neutral"
        message={t(stops.length === 0 ? 'planner.plan.tooLate' : 'planner.plan.lateStart')}
      />
    );
  }
  if (stops.length === 0) return <Banner tone="neutral" message={t('planner.plan.freeDay')} />;
  return (
    <>
      {lacksLunch && <Banner tone="neutral" icon={Sandwich} message={t('planner.plan.noLunch')} />}
      {unservedAgeBands.length > 0 && (
        <Banner
          message={t('planner.plan.unserved', { ages: formatAgeBands(unservedAgeBands).toLowerCase() })}
        />
      )}
    </>
  );
}

interface PlannedDaySectionProps {
  trip: Trip;
  day: PlannedDay;
  onSwap(stopIndex: number): void;
}

export function PlannedDaySection({ trip, day, onSwap }: PlannedDaySectionProps): ReactElement {
  const { t } = useTranslation();
  const children = useChildren();
  const { napWindow, travelMode, accommodation } = trip.settings;
  const base = accommodation ?? trip.destination;
  const places = day.stops.map(({ place }) => place);
  const napIndex = napWindow && getNapIndex(day.stops, napWindow.start);
  return (
    <View style={styles.day}>
      <SectionHeader title={formatDayTitle(trip, countDaysBetween(trip.startDate, day.date))} />
      {places.length > 0 && (
        <Text variant="captionStrong" tone="secondary">
          {t('planner.plan.from', { name: base.name })}
        </Text>
      )}
      {day.stops.map((stop, index) => (
        <Fragment key={stop.place.id}>
          {index === napIndex && <NapLine napWindow={napWindow} />}
          <LegLine leg={estimateTravelLeg(places[index - 1] ?? base, stop.place, travelMode)} />
          <TimelineLine gutter={<StopMarker index={index} plannedTime={stop.plannedTime} />}>
            <PlannedStopCard
              stop={stop}
              stopRole={getStopRole(stop.place, places.slice(0, index), children)}
              familyChildren={children}
              onSwap={() => onSwap(index)}
            />
          </TimelineLine>
        </Fragment>
      ))}
      {napIndex === places.length && <NapLine napWindow={napWindow} />}
      <DayGaps day={day} />
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({ day: { gap: spacing.sm } }));
