import type { Coordinates } from '@kinroam/domain/geo';
import { CATEGORIES, type Category } from '@kinroam/domain/places';
import { placeProposalSchema, type PlaceProposal } from '@kinroam/domain/reviews';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useController, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { ListGroup } from '../../../components/ListRow';
import { showNotice } from '../../../components/Notice';
import { RadioChips } from '../../../components/RadioChips';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { CATEGORY_ICONS } from '../../../components/vocabularyIcons';
import { useAppNavigation } from '../../../navigation/routes';
import { useIsOnline } from '../../../services/connectivity';
import { PlaceNameField } from './PlaceNameField';
import { SimilarPlacesSheet } from './SimilarPlacesSheet';
import { useProposePlace } from './useProposePlace';

export const placeFormSchema = placeProposalSchema.pick({ name: true, category: true });
export type PlaceFormValues = Pick<PlaceProposal, 'name' | 'category'>;

function CategoryField({ control }: { control: Control<PlaceFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'category' });
  return (
    <View style={styles.field}>
      <RadioChips<Category>
        label={t('reviews.addPlace.category')}
        options={CATEGORIES}
        value={field.value}
        onChange={field.onChange}
        getLabel={(category) => t(`vocabulary.categories.${category}`)}
        icons={CATEGORY_ICONS}
      />
      {fieldState.error && (
        <Text role="alert" variant="caption" tone="danger">
          {t('reviews.addPlace.categoryMissing')}
        </Text>
      )}
    </View>
  );
}

interface PlaceProposalFormProps {
  form: UseFormReturn<PlaceFormValues>;
  position: Coordinates;
}

export function PlaceProposalForm({
  form: { control, handleSubmit },
  position,
}: PlaceProposalFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const submission = useProposePlace();
  const [isPublic, setIsPublic] = useState(false);

  function openProposedPlace({ placeId }: { placeId: string | null }): void {
    if (placeId === null) return;
    showNotice({ type: 'success', message: t('reviews.addPlace.sent') });
    navigation.replace('PlaceDetail', { placeId });
  }

  function submitProposal(isKnownDistinct: boolean): void {
    void handleSubmit((values) =>
      submission.mutate(
        { proposal: { ...values, ...position }, isKnownDistinct },
        { onSuccess: openProposedPlace },
      ),
    )();
  }

  const footer = (
    <>
      {isOnline ? (
        <ErrorBanner error={submission.error} />
      ) : (
        <Banner icon={CloudOff} message={t('reviews.addPlace.offline')} />
      )}
      <Button
        label={t('reviews.addPlace.submit')}
        isLoading={submission.isPending}
        isDisabled={!isOnline || !isPublic}
        onPress={() => submitProposal(false)}
      />
    </>
  );

  return (
    <Screen title={t('reviews.addPlace.title')} footer={footer}>
      <PlaceNameField control={control} name="name" />
      <CategoryField control={control} />
      <ListGroup>
        <CheckboxRow
          title={t('reviews.addPlace.isPublic')}
          subtitle={t('reviews.addPlace.isPublicHint')}
          value={isPublic}
          onChange={setIsPublic}
        />
      </ListGroup>
      <Text variant="label" tone="secondary">
        {t('reviews.addPlace.moderation')}
      </Text>
      <SimilarPlacesSheet
        places={submission.data?.similarPlaces ?? []}
        onClose={submission.reset}
        onOpenPlace={(placeId) => {
          submission.reset();
          navigation.push('PlaceDetail', { placeId });
        }}
        onProposeAnyway={() => submitProposal(true)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  field: { gap: spacing.xs },
}));
