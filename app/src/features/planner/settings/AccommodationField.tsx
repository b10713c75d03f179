import type { Coordinates } from '@kinroam/domain/geo';
import { getResultLocation } from '@kinroam/domain/search';
import { tripLocationSchema, type TripLocation } from '@kinroam/domain/trips';
import BedDouble from 'lucide-react-native/icons/bed-double';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '../../../components/IconButton';
import { SearchPicker } from '../../search/SearchPicker';
import { PickerField } from '../../trips/form/PickerField';

interface AccommodationFieldProps {
  value: TripLocation | null;
  destination: Coordinates;
  onChange(value: TripLocation | null): void;
}

export function AccommodationField({ value, destination, onChange }: AccommodationFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const label = t('planner.settings.accommodation');
  return (
    <View style={styles.row}>
      <PickerField
        label={label}
        icon={BedDouble}
        value={value?.name ?? null}
        placeholder={t('planner.settings.accommodationPlaceholder')}
        onPress={() => setIsPickerVisible(true)}
        style={styles.field}
      />
      {value !== null && (
        <IconButton
          icon={X}
          label={t('planner.settings.clearAccommodation')}
          onPress={() => onChange(null)}
        />
      )}
      <SearchPicker
        isVisible={isPickerVisible}
        title={label}
        scope="all"
        origin={destination}
        onSelect={(result) => {
          setIsPickerVisible(false);
          onChange(tripLocationSchema.parse(getResultLocation(result)));
        }}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
}));
