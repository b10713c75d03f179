import type { Coordinates } from '@kinroam/domain/geo';
import { useIsFocused } from '@react-navigation/native';
import { t } from 'i18next';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../components/Button';
import { useIsSheetOpen } from '../../components/SheetProvider';
import { useAndroidBack } from '../../components/useAndroidBack';
import { useDevicePosition } from '../../services/useDevicePosition';
import { formatPlaceCount } from './formatPlaceCount';
import { MapBanner } from './MapBanner';
import { MapCard } from './MapCard';
import { MapControls } from './MapControls';
import { MapHeader } from './MapHeader';
import { createMapMarkers } from './mapMarkers';
import { ATTRIBUTION_HEIGHT, MapView } from './MapView';
import { NoResults } from './results/NoResults';
import { PlaceList } from './results/PlaceList';
import { PlacePreview } from './results/PlacePreview';
import { useLayoutSize } from './useLayoutSize';
import { useMapExplorer, type MapSelection } from './useMapExplorer';
import { useMapStatus } from './useMapStatus';

/** Slots for features that this one may not import. Each receives the centre of the map. */
interface MapScreenProps {
  /** At the bottom left of the map. */
  renderPrimaryAction?(center: Coordinates): ReactNode;
  /** At the end of the list, and where an area has no places. */
  renderAddPlaceAction?(center: Coordinates): ReactNode;
}

function AndroidBackHandler({ onBack }: { onBack(): void }): null {
  useAndroidBack(onBack);
  return null;
}

function formatListTitle(selection: MapSelection, placeCount: number | null): string {
  if (selection.kind === 'cluster') {
    return t('map.list.clusterTitle', { places: formatPlaceCount(selection.cluster.count) });
  }
  return placeCount ? t('map.list.areaTitle', { places: formatPlaceCount(placeCount) }) : t('map.list.title');
}

export function MapScreen({ renderPrimaryAction, renderAddPlaceAction }: MapScreenProps): ReactElement {
  const isFocused = useIsFocused();
  const { position } = useDevicePosition({ isWatching: isFocused });
  const [size, handleLayout] = useLayoutSize();
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const [controlsSize, handleControlsLayout] = useLayoutSize();
  const isSheetOpen = useIsSheetOpen();
  const { status, reloadCount, setStatus, reloadMap } = useMapStatus();
  const explorer = useMapExplorer(size, status !== 'failed');
  const { camera, filtersState, results, selection, isListOpen } = explorer;
  const { filters } = filtersState;

  const currentResponse = results.map.isOutdated ? undefined : results.map.response;
  const placeCount = currentResponse?.placeCount ?? null;
  // The empty state of an area carries its own error and Retry.
  const isAreaEmpty = placeCount === 0 && currentResponse?.mostRestrictiveFilter === null;
  const error = results.map.error ?? (isListOpen ? results.list.error : null);
  const selectedPin = selection.kind === 'place' ? selection.pin : null;
  const addPlaceAction = camera && renderAddPlaceAction?.(camera.center);

  const topInset = headerSize?.height ?? 0;
  // A sheet covers the bottom of the map, so the Mapbox logo and attribution move up to the header.
  const bottomInset = isSheetOpen && size ? size.height - topInset - ATTRIBUTION_HEIGHT : 0;

  const noResults = currentResponse && (
    <NoResults
      filters={filters}
      mostRestrictiveFilter={currentResponse.mostRestrictiveFilter}
      error={error}
      isCompact={!isListOpen}
      addPlaceAction={addPlaceAction}
      onFiltersChange={filtersState.setFilters}
      onZoomOut={explorer.zoomOut}
      onRetry={results.retry}
    />
  );
  const card = selectedPin ? (
    <PlacePreview key={selectedPin.id} pin={selectedPin} filters={filters} position={position} />
  ) : (
    placeCount === 0 && <MapCard>{noResults}</MapCard>
  );

  return (
    <View style={styles.screen} onLayout={handleLayout}>
      <View
        pointerEvents={isListOpen ? 'auto' : 'box-none'}
        style={[styles.overlay, isListOpen && styles.listOverlay]}
      >
        <MapHeader
          filtersState={filtersState}
          placeCount={placeCount}
          center={camera?.center ?? null}
          isFetching={results.map.isFetching}
          onSearchResult={explorer.showSearchResult}
          onLayout={handleHeaderLayout}
        />
        <MapBanner
          mapStatus={status}
          isShowingCachedPlaces={error !== null && !isAreaEmpty}
          onReloadMap={reloadMap}
          onRetry={results.retry}
        />
        {isListOpen ? (
          <PlaceList
            // A new query starts at the top of the list.
            key={JSON.stringify(explorer.area)}
            title={formatListTitle(selection, placeCount)}
            results={results.list}
            filters={filters}
            position={position}
            emptyState={noResults}
            addPlaceAction={addPlaceAction}
            onRefresh={results.retry}
          />
        ) : (
          <MapControls
            placeCount={results.map.response?.placeCount}
            needsDestination={explorer.needsDestination}
            primaryAction={camera && renderPrimaryAction?.(camera.center)}
            card={card}
            onShowList={explorer.showList}
            onPosition={explorer.showPosition}
            onLayout={handleControlsLayout}
          />
        )}
        {isListOpen && status !== 'failed' && (
          <Button
            isPill
            isFloating
            icon={MapIcon}
            label={t('map.showMap')}
            onPress={explorer.clearSelection}
            style={styles.showMapButton}
          />
        )}
      </View>

      <View aria-hidden={isListOpen} style={styles.map}>
        {camera && (
          <MapView
            key={reloadCount}
            label={t('map.label')}
            camera={camera}
            markers={createMapMarkers(results.map.response, selectedPin, position)}
            topInset={topInset}
            bottomInset={bottomInset}
            controlsHeight={controlsSize?.height}
            onCameraChange={explorer.moveCamera}
            onMarkerPress={explorer.selectMarker}
            onMapPress={explorer.clearSelection}
            onStatusChange={setStatus}
          />
        )}
      </View>
      {isFocused && selection.kind !== 'none' && <AndroidBackHandler onBack={explorer.clearSelection} />}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.mapLand },
  // The overlay comes first in the tree, so that a screen reader reaches the controls before the markers.
  overlay: { flex: 1, zIndex: 1, gap: spacing.sm },
  listOverlay: { backgroundColor: colors.canvas },
  map: { position: 'absolute', inset: 0 },
  showMapButton: { position: 'absolute', alignSelf: 'center', bottom: spacing.lg },
}));
