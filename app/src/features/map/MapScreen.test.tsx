import { OperationError } from '@kinroam/domain/callable';
import { EMPTY_FILTERS, toPlaceSnapshot } from '@kinroam/domain/places';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Dimensions, View } from 'react-native';
import { createTestPlace } from '../../../../packages/domain/test/placeFixtures';
import { renderWithServices } from '../../../test/renderWithServices';
import { signInTestUser } from '../../../test/signInTestUser';
import { MapTabScreen } from '../../navigation/screens/MapTabScreen';
import { DIRECTORY_TIMEOUT_MS } from '../../services/callFunction';
import { writeCacheEntry } from '../../services/offlineCache';
import { getUserStorageKey, writeStoredValue } from '../../services/storage';
import { MapScreen } from './MapScreen';

const HOME = { name: 'San Francisco', lat: 37.76, lng: -122.43 };
const OPEN_STATE = { status: 'open', changesAt: null };
const SWINGS = { ...toPlaceSnapshot(createTestPlace({ name: 'Swings' })), openState: OPEN_STATE };
const SLIDES = { ...toPlaceSnapshot(createTestPlace({ name: 'Slides' })), openState: OPEN_STATE };

let commands = [];

function TestHost({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ postMessage: (json) => commands.push(JSON.parse(json)) }));
  return <View testID="host" {...props} />;
}

function postEvent(event) {
  fireEvent(screen.getByTestId('host', { includeHiddenElements: true }), 'message', JSON.stringify(event));
}

function createResponse(pins, mostRestrictiveFilter = null) {
  return { placeCount: pins.length, clusters: [], pins, mostRestrictiveFilter };
}

const listPinNames = () =>
  commands.findLast(({ type }) => type === 'setScene').scene.markers.map(({ caption }) => caption);
const listCameras = () => commands.filter(({ type }) => type === 'setCamera').map(({ camera }) => camera);
const storeValue = (name, value) => writeStoredValue(getUserStorageKey('test-user', name), value);
const failWithTimeout = () => Promise.reject(new OperationError('timeout', 'No response.'));

async function renderMap(functions = { queryMap: () => createResponse([SWINGS]) }, family = { home: HOME }) {
  commands = [];
  await signInTestUser({ family });
  const services = renderWithServices(<MapScreen />, { functions, platform: { map: { Host: TestHost } } });
  const host = await screen.findByTestId('host');
  fireEvent(host, 'layout', { nativeEvent: { layout: { width: 390, height: 780 } } });
  postEvent({ type: 'ready' });
  return services;
}

describe('start position', () => {
  const PARIS = { lat: 48.85, lng: 2.35 };

  test('the map is not loaded before Welcome has been passed', async () => {
    renderWithServices(<MapTabScreen />, { platform: { map: { Host: TestHost } } });
    await act(async () => {});
    expect(screen.queryByLabelText('Filters')).toBeNull();
  });

  test('without location or a home area, it is the last searched place', async () => {
    await storeValue('recentSearches', [
      { type: 'place', place: { ...SWINGS, ...PARIS }, countryName: 'France' },
    ]);
    await renderMap(undefined, { home: null });
    expect(listCameras()).toMatchObject([{ center: PARIS }]);
  });

  test('a position from an earlier day gives way to the home area', async () => {
    await storeValue('mapCamera', { camera: { center: PARIS, zoom: 9 }, movedAt: 0 });
    await renderMap();
    expect(listCameras()).toMatchObject([{ center: { lat: HOME.lat, lng: HOME.lng } }]);
  });
});

test('on a narrow screen the list button shows the count alone', async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 320 } });
  await renderMap();
  expect(await screen.findByRole('button', { name: /1 place/ })).toHaveTextContent('1');
});

describe('page bridge', () => {
  const MOVED_CAMERA = { center: { lat: 37.7, lng: -122.4 }, zoom: 11 };

  test('a camera that the page reported is not sent back to it', async () => {
    await renderMap();
    await act(async () => postEvent({ type: 'cameraChange', camera: MOVED_CAMERA }));
    expect(listCameras()).toHaveLength(1);
  });

  test('a restarted page receives the scene and then the latest camera', async () => {
    await renderMap();
    await act(async () => postEvent({ type: 'cameraChange', camera: MOVED_CAMERA }));
    await screen.findByText('1 place');
    commands = [];
    postEvent({ type: 'ready' });
    expect(commands).toMatchObject([{ scene: { markers: [{ id: SWINGS.id }] } }, { camera: MOVED_CAMERA }]);
  });

  test('when tiles fail, the list can still be opened', async () => {
    await renderMap({
      queryMap: () => createResponse([SWINGS]),
      listPlaces: () => ({ places: [SWINGS], nextOffset: null }),
    });
    postEvent({ type: 'statusChange', status: 'tiles_failed' });
    fireEvent.press(await screen.findByText('1 place'));
    expect(await screen.findByText('Swings')).toBeOnTheScreen();
    expect(screen.getByText(/The streets didn’t load/)).toBeOnTheScreen();
  });
});

describe('results', () => {
  async function renderMapWithManualResponses() {
    const resolvers = [];
    await renderMap({ queryMap: () => new Promise((resolve) => resolvers.push(resolve)) });
    await waitFor(() => expect(resolvers).toHaveLength(1));
    return (index, pins) => act(async () => resolvers[index](createResponse(pins)));
  }

  test('a late response does not replace a newer one', async () => {
    const respond = await renderMapWithManualResponses();
    fireEvent.press(screen.getByLabelText('Indoor'));
    await respond(1, [SLIDES]);
    await screen.findByText('1 place');
    await respond(0, [SWINGS]);
    await writeCacheEntry('test-user', 'barrier', '');
    expect(listPinNames()).toEqual(['Slides']);
  });

  test('pins stay while the next viewport loads', async () => {
    const respond = await renderMapWithManualResponses();
    await respond(0, [SWINGS]);
    await screen.findByText('1 place');
    await act(async () => postEvent({ type: 'cameraChange', camera: { center: HOME, zoom: 12 } }));
    expect(listPinNames()).toEqual(['Swings']);
  });

  test('the list appends the next page at its end, without repeating a row', async () => {
    await renderMap({
      queryMap: () => createResponse([SWINGS, SLIDES]),
      listPlaces: ({ offset }) =>
        offset === 0 ? { places: [SWINGS], nextOffset: 30 } : { places: [SWINGS, SLIDES], nextOffset: null },
    });
    fireEvent.press(await screen.findByText('2 places'));
    fireEvent(await screen.findByText('Swings'), 'endReached');
    await screen.findByText('Slides');
    expect(screen.getAllByText('Swings')).toHaveLength(1);
  });

  test('an empty result names the most restrictive filter, and clears only that one', async () => {
    await storeValue('placeFilters', { ...EMPTY_FILTERS, needs: ['quiet_space'], isFree: true });
    await renderMap({ queryMap: () => createResponse([], 'needs') });
    fireEvent.press(await screen.findByText('Clear “Quiet space”'));
    expect(screen.getAllByRole('checkbox', { checked: true })).toEqual([screen.getByLabelText('Free entry')]);
  });

  test('a new device starts with the filters of the family profile', async () => {
    await renderMap(undefined, { home: HOME, savedFilters: { ...EMPTY_FILTERS, isIndoor: true } });
    expect(await screen.findByLabelText('Indoor')).toBeChecked();
  });
});

describe('cached places', () => {
  async function renderMapWithCache(fetchedAt = Date.now()) {
    await signInTestUser();
    await writeCacheEntry('test-user', 'mapPlaces', [{ place: SWINGS, fetchedAt }]);
    return renderMap({ queryMap: failWithTimeout });
  }

  test('after the directory timeout they are shown, marked as possibly out of date', async () => {
    const { callFunction } = await renderMapWithCache();
    expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
    await waitFor(() => expect(listPinNames()).toEqual(['Swings']));
    expect(callFunction.mock.calls[0][2]).toEqual({ timeoutMs: DIRECTORY_TIMEOUT_MS });
  });

  test('offline they are shown under the offline notice', async () => {
    onlineManager.setOnline(false);
    await renderMapWithCache();
    expect(screen.getByText('Offline – showing saved data')).toBeOnTheScreen();
    await waitFor(() => expect(listPinNames()).toEqual(['Swings']));
  });

  test('an old open state does not match "Open now"', async () => {
    await storeValue('placeFilters', { ...EMPTY_FILTERS, isOpenNow: true });
    await renderMapWithCache(0);
    expect(await screen.findByText('Clear “Open now”')).toBeOnTheScreen();
  });

  test('a pin that was seen under a filter still matches it without the directory', async () => {
    await storeValue('placeFilters', { ...EMPTY_FILTERS, needs: ['quiet_space'] });
    await renderMap({ queryMap: jest.fn(failWithTimeout).mockResolvedValueOnce(createResponse([SLIDES])) });
    await screen.findByText('1 place');
    postEvent({ type: 'cameraChange', camera: { center: HOME, zoom: 12 } });
    await screen.findByText(/may be out of date/);
    expect(listPinNames()).toEqual(['Slides']);
  });
});
