import type { OpeningSchedule, OpenInterval, PlaceDetail } from '@kinroam/domain/places';
import { addDays, MINUTES_PER_DAY, toLocalTime } from '@kinroam/domain/time';
import { t } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../../components/Card';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { formatLocalDate, formatLocalTime } from '../../../format/dates';

const DAYS_PER_WEEK = 7;

interface HoursProps {
  place: PlaceDetail;
  /** In saved data, `place.localDate` may no longer be today. */
  isCurrent: boolean;
}

function formatInterval({ start, end }: OpenInterval): string {
  if (end - start === MINUTES_PER_DAY) return t('places.hours.allDay');
  return t('common.range', {
    start: formatLocalTime(toLocalTime(start)),
    end: formatLocalTime(toLocalTime(end)),
  });
}

function formatIntervals(intervals: OpenInterval[] | undefined): string {
  if (intervals === undefined) return t('places.hours.unknown');
  return intervals.map(formatInterval).join('\n') || t('places.hours.closed');
}

function WeeklyHours({
  place,
  schedule,
  isCurrent,
}: HoursProps & { schedule: OpeningSchedule }): ReactElement {
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(place.localDate, index));
  return (
    <Card>
      {dates.map((date) => {
        const isToday = isCurrent && date === place.localDate;
        const variant = isToday ? 'labelStrong' : 'label';
        return (
          <View key={date} accessible style={styles.day}>
            <Text variant={variant}>
              {isToday ? t('places.hours.today') : formatLocalDate(date, 'weekday')}
            </Text>
            <Text variant={variant} style={styles.intervals}>
              {formatIntervals(schedule.intervalsByDate[date])}
            </Text>
          </View>
        );
      })}
      <Text variant="caption" tone="secondary" style={styles.note}>
        {t('places.hours.localTime')}
      </Text>
    </Card>
  );
}

function UnlistedHours({ place: { schedule, localDate }, isCurrent }: HoursProps): ReactElement {
  const [daylight] = (isCurrent && schedule?.intervalsByDate[localDate]) || [];
  const subtitle = daylight
    ? t('places.hours.daylightToday', { hours: formatInterval(daylight) })
    : t('places.hours.missingAdvice');
  return (
    <ListGroup>
      <ListRow icon={daylight ? Sun : Clock} title={t('places.hours.missing')} subtitle={subtitle} />
    </ListGroup>
  );
}

export function HoursSection(props: HoursProps): ReactElement {
  const { schedule } = props.place;
  return (
    <Section title={t('places.hours.title')}>
      {schedule?.source === 'hours' ? (
        <WeeklyHours {...props} schedule={schedule} />
      ) : (
        <UnlistedHours {...props} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  day: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  intervals: { flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  note: { marginTop: spacing.xs },
}));
