import { zodResolver } from '@hookform/resolvers/zod';
import { childSchema, type Child } from '@kinroam/domain/family';
import { AGE_BANDS, INTERESTS, NEEDS, type AgeBand } from '@kinroam/domain/places';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { ErrorBanner } from '../../components/ErrorBanner';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { AMENITY_ICONS, INTEREST_ICONS } from '../../components/vocabularyIcons';

interface ChildSheetProps {
  /** Undefined for a new child. */
  child: Child | undefined;
  error: Error | null;
  isSaving: boolean;
  onSave(child: Child): void;
  onRemove?(): void;
  onClose(): void;
}

export function ChildSheet({
  child,
  error,
  isSaving,
  onSave,
  onRemove,
  onClose,
}: ChildSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(childSchema),
    defaultValues: child ?? { interests: [], needs: [] },
  });
  const { field: ageBand, fieldState: ageBandState } = useController({ control, name: 'ageBand' });
  const { field: interests } = useController({ control, name: 'interests' });
  const { field: needs } = useController({ control, name: 'needs' });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(child ? 'family.children.edit' : 'family.children.add')}
      footer={
        <>
          {ageBandState.invalid && <Banner tone="danger" message={t('family.children.ageMissing')} />}
          <ErrorBanner error={error} />
          <Button label={t('common.save')} isLoading={isSaving} onPress={() => void handleSubmit(onSave)()} />
        </>
      }
    >
      <View style={styles.age}>
        <Text variant="labelStrong">{t('family.children.ageLabel')}</Text>
        <SegmentedControl<AgeBand>
          label={t('family.children.ageLabel')}
          options={AGE_BANDS}
          value={ageBand.value}
          onChange={ageBand.onChange}
          getLabel={(option) => t(`vocabulary.ageBands.${option}`)}
        />
      </View>
      <ChipGroup
        label={t('family.children.interestsLabel')}
        options={INTERESTS}
        icons={INTEREST_ICONS}
        selectedValues={interests.value}
        onChange={interests.onChange}
        getLabel={(interest) => t(`vocabulary.interests.${interest}`)}
      />
      <ChipGroup
        label={t('family.children.needsLabel')}
        options={NEEDS}
        icons={AMENITY_ICONS}
        selectedValues={needs.value}
        onChange={needs.onChange}
        getLabel={(need) => t(`vocabulary.amenities.${need}`)}
      />
      {onRemove && <Button variant="quiet" label={t('family.children.remove')} onPress={onRemove} />}
    </Sheet>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({ age: { gap: spacing.sm } }));
