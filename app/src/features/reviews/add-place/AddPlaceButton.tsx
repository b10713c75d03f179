import type { Coordinates } from '@kinroam/domain/geo';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../navigation/routes';
import { useGatedAction } from '../../auth/useGatedAction';

export function AddPlaceButton({ center }: { center: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openForm = useGatedAction('poster', t('reviews.addPlace.signIn'), () =>
    navigation.navigate('AddPlace', { center }),
  );
  return <Button variant="quiet" icon={MapPinPlus} label={t('reviews.addPlace.title')} onPress={openForm} />;
}
