import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/routes';
import { useSavedPlaces } from './useSavedPlaces';

export function SavedPlacesRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { savedPlaces, isLoading } = useSavedPlaces();
  return (
    <ListRow
      icon={Bookmark}
      title={t('savedPlaces.title')}
      subtitle={isLoading ? undefined : t('savedPlaces.count', { count: savedPlaces.length })}
      onPress={() => navigation.navigate('SavedPlaces')}
    />
  );
}
