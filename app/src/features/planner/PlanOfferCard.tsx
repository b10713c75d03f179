import { listPlannableDates } from '@kinroam/domain/planner';
import type { Trip } from '@kinroam/domain/trips';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/routes';
import { useAccess } from '../auth/useAccess';
import { useToday } from '../trips/useTrips';

/** Renders nothing when the trip has no empty day ahead. */
export function PlanOfferCard({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dates = listPlannableDates(trip, useToday());
  if (!useAccess('writer').isAllowed || dates.length === 0) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Text role="heading" variant="heading">
          {t('planner.plan.offerTitle', { count: dates.length })}
        </Text>
        <Text variant="label" tone="secondary">
          {t('planner.plan.offerMessage')}
        </Text>
      </View>
      <Button
        icon={Sparkles}
        label={t('planner.plan.title')}
        onPress={() => navigation.navigate('PlanDays', { tripId: trip.id, dates })}
      />
    </Card>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({ card: { gap: spacing.md }, text: { gap: spacing.xs } }));
