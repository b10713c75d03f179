import type { PlaceSnapshot } from '@kinroam/domain/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { PlaceRow } from '../../places/PlaceRow';

interface SimilarPlacesSheetProps {
  /** The sheet is open while there are any. */
  places: PlaceSnapshot[];
  onClose(): void;
  onOpenPlace(placeId: string): void;
  onProposeAnyway(): void;
}

export function SimilarPlacesSheet({
  places,
  onClose,
  onOpenPlace,
  onProposeAnyway,
}: SimilarPlacesSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={places.length > 0}
      onClose={onClose}
      title={t('reviews.addPlace.similarTitle')}
      footer={
        <Button variant="secondary" label={t('reviews.addPlace.isDifferent')} onPress={onProposeAnyway} />
      }
    >
      <Text tone="secondary">{t('reviews.addPlace.similarMessage')}</Text>
      {places.map((place) => (
        <PlaceRow key={place.id} place={place} onPress={() => onOpenPlace(place.id)} />
      ))}
    </Sheet>
  );
}
