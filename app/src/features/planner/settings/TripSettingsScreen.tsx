import { zodResolver } from '@hookform/resolvers/zod';
import { ACTIVITIES_PER_DAY } from '@kinroam/domain/planner';
import { tripSettingsSchema, type Trip, type TripSettings } from '@kinroam/domain/trips';
import type { ComponentProps, ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../../components/Button';
import { showErrorNotice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useAppNavigation, useRouteParams } from '../../../navigation/routes';
import { editTrip } from '../../trips/tripActions';
import { TripLoader } from '../../trips/TripLoader';
import { AccommodationField } from './AccommodationField';
import { NapField } from './NapField';

type ChoiceFieldProps<Value> = ComponentProps<typeof SegmentedControl<Value>> & { hint: string };

function ChoiceField<Value>({ hint, ...controlProps }: ChoiceFieldProps<Value>): ReactElement {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="labelStrong">
        {controlProps.label}
      </Text>
      <SegmentedControl {...controlProps} />
      <Text variant="label" tone="secondary">
        {hint}
      </Text>
    </View>
  );
}

function SettingsForm({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(tripSettingsSchema),
    defaultValues: trip.settings,
    mode: 'onChange',
  });
  const pace = useController({ control, name: 'pace' }).field;
  const travelMode = useController({ control, name: 'travelMode' }).field;
  const napWindow = useController({ control, name: 'napWindow' });
  const accommodation = useController({ control, name: 'accommodation' }).field;

  async function saveSettings(settings: TripSettings): Promise<void> {
    await editTrip(trip.id, () => [{ type: 'setSettings', settings }]);
    navigation.goBack();
  }

  return (
    <Screen
      title={t('planner.settings.title')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={formState.isSubmitting}
          onPress={() => handleSubmit(saveSettings)().catch(showErrorNotice)}
        />
      }
    >
      <ChoiceField
        label={t('planner.settings.pace')}
        hint={t('planner.settings.paceHint', { count: ACTIVITIES_PER_DAY[pace.value] })}
        options={tripSettingsSchema.shape.pace.options}
        value={pace.value}
        getLabel={(option) => t(`planner.settings.paces.${option}`)}
        onChange={(option) => pace.onChange(option)}
      />
      <ChoiceField
        label={t('planner.settings.travelMode')}
        hint={t(`planner.settings.travelHints.${travelMode.value}`)}
        options={tripSettingsSchema.shape.travelMode.options}
        value={travelMode.value}
        getLabel={(option) => t(`planner.settings.travelModes.${option}`)}
        onChange={(option) => travelMode.onChange(option)}
      />
      <AccommodationField
        value={accommodation.value}
        destination={trip.destination}
        onChange={accommodation.onChange}
      />
      <NapField
        value={napWindow.field.value}
        isInvalid={napWindow.fieldState.invalid}
        onChange={napWindow.field.onChange}
      />
    </Screen>
  );
}

export function TripSettingsScreen(): ReactElement {
  const { tripId } = useRouteParams<'TripSettings'>();
  return <TripLoader tripId={tripId}>{(trip) => <SettingsForm trip={trip} />}</TripLoader>;
}

const styles = StyleSheet.create({ field: { gap: 6 } });
