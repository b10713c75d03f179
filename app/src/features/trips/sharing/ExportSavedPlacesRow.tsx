import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useSavedPlaces } from '../../saved-places/useSavedPlaces';
import { createSavedPlacesKmlFile } from './tripExports';
import { useSharing } from './useSharing';

export function ExportSavedPlacesRow(): ReactElement {
  const { t } = useTranslation();
  const { savedPlaces } = useSavedPlaces();
  const { shareFile } = useSharing();
  return (
    <ListRow
      icon={MapIcon}
      title={t('trips.share.map')}
      subtitle={t('trips.share.mapDescription')}
      onPress={() => shareFile(createSavedPlacesKmlFile(savedPlaces.map(({ place }) => place)))}
    />
  );
}
