import { createHomeArea, type HomeArea } from '@kinroam/domain/family';
import type { Coordinates } from '@kinroam/domain/geo';
import { getResultLocation, type SearchResult } from '@kinroam/domain/search';
import { useMutation } from '@tanstack/react-query';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ErrorBanner } from '../../components/ErrorBanner';
import { IconButton } from '../../components/IconButton';
import { ListGroup, ListRow } from '../../components/ListRow';
import { LocationPermissionSheet } from '../../components/LocationPermissionSheet';
import { useDevicePosition } from '../../services/useDevicePosition';
import { SearchPicker } from '../search/SearchPicker';
import { useFamily, useUpdateFamily } from './useFamily';
import { useHomeName } from './useHomeName';

/** Saves each choice at once. */
export function HomeAreaEditor(): ReactElement {
  const { t } = useTranslation();
  const { family } = useFamily();
  const updateFamily = useUpdateFamily();
  const { position } = useDevicePosition();
  const [openPicker, setOpenPicker] = useState<'search' | 'location' | null>(null);
  const homeChange = useMutation({ mutationFn: (home: HomeArea | null) => updateFamily({ home }) });
  const home = (homeChange.isPending ? homeChange.variables : null) ?? family?.home ?? null;
  const homeName = useHomeName(home);

  function selectResult(result: SearchResult): void {
    const location = getResultLocation(result);
    setOpenPicker(null);
    homeChange.mutate(createHomeArea(location, location.name));
  }

  function selectPosition(coordinates: Coordinates): void {
    homeChange.mutate(createHomeArea(coordinates, null));
  }

  return (
    <>
      <ListGroup>
        {home && (
          <ListRow
            icon={House}
            title={homeName}
            subtitle={t('family.home.precision')}
            trailing={
              <View style={styles.removeButton}>
                <IconButton
                  variant="plain"
                  icon={X}
                  label={t('family.home.remove')}
                  isLoading={homeChange.isPending}
                  onPress={() => homeChange.mutate(null)}
                />
              </View>
            }
          />
        )}
        <ListRow icon={Search} title={t('family.home.search')} onPress={() => setOpenPicker('search')} />
        <ListRow
          icon={LocateFixed}
          title={t('family.home.useLocation')}
          onPress={() => (position ? selectPosition(position) : setOpenPicker('location'))}
        />
      </ListGroup>
      <ErrorBanner error={homeChange.error} />
      <SearchPicker
        isVisible={openPicker === 'search'}
        title={t('family.home.title')}
        scope="cities"
        origin={position}
        onSelect={selectResult}
        onClose={() => setOpenPicker(null)}
      />
      <LocationPermissionSheet
        isOpen={openPicker === 'location'}
        onClose={() => setOpenPicker(null)}
        onPosition={selectPosition}
      />
    </>
  );
}

// The icon lines up with the chevrons of the rows below.
const styles = StyleSheet.create(({ spacing }) => ({ removeButton: { marginEnd: -spacing.md } }));
