import { OperationError } from '@kinroam/domain/callable';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithServices } from '../../../test/renderWithServices';
import { useCurrentUserStore } from '../../services/currentUser';
import { unloadStoredState } from '../../services/storedState';
import { SearchView } from './SearchView';

function createResponse(name) {
  const location = { divisionName: 'Bavaria', countryCode: 'DE', countryName: 'Germany' };
  const region = { id: name, kind: 'city', name, lat: 48, lng: 11, zoom: 11, ...location };
  return { results: [{ type: 'region', region }] };
}

function renderSearch(searchPlaces = ({ query }) => createResponse(query), origin = null) {
  const onSelect = jest.fn();
  const handler = jest.fn(searchPlaces);
  renderWithServices(<SearchView scope="all" origin={origin} onSelect={onSelect} />, {
    functions: { searchPlaces: handler },
  });
  return { onSelect, handler };
}

function enterQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Search a place or city'), query);
}

async function selectAndClear(name) {
  enterQuery(name);
  fireEvent.press(await screen.findByText(name));
  fireEvent.press(screen.getByLabelText('Clear search'));
  await screen.findByText('Recent');
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  unloadStoredState();
  onlineManager.setOnline(true);
  useCurrentUserStore.setState({ userId: null });
});

afterEach(() => jest.useRealTimers());

test('fast typing sends one request, with a rounded origin', async () => {
  const { handler } = renderSearch(undefined, { lat: 48.13743, lng: 11.57549 });
  for (const query of ['Mu', 'Muni', 'Munich']) enterQuery(query);
  await screen.findByText('Munich');
  expect(handler.mock.calls).toEqual([
    [{ query: 'Munich', scope: 'all', origin: { lat: 48.14, lng: 11.58 } }],
  ]);
});

test('a late response does not replace a newer one', async () => {
  let resolveFirstRequest;
  const { handler } = renderSearch(({ query }) =>
    query === 'Mu' ? new Promise((resolve) => (resolveFirstRequest = resolve)) : createResponse(query),
  );
  enterQuery('Mu');
  await waitFor(() => expect(handler).toHaveBeenCalled());
  enterQuery('Munich');
  await screen.findByText('Munich');
  await act(async () => {
    resolveFirstRequest(createResponse('Mumbai'));
    await jest.advanceTimersByTimeAsync(100);
  });
  expect(screen.queryByText('Mumbai')).toBeNull();
});

test('an empty result names the query', async () => {
  renderSearch(() => ({ results: [] }));
  enterQuery('Atlantis');
  expect(await screen.findByText('Nothing found for “Atlantis”')).toBeTruthy();
});

test('Retry repeats a search that timed out', async () => {
  const { handler } = renderSearch();
  handler.mockRejectedValueOnce(new OperationError('timeout', 'No response.'));
  enterQuery('Munich');
  fireEvent.press(await screen.findByText('Retry'));
  expect(await screen.findByText('Munich')).toBeTruthy();
});

test('a recent search is selectable offline', async () => {
  const { onSelect } = renderSearch();
  await selectAndClear('Munich');
  act(() => onlineManager.setOnline(false));
  enterQuery('mun');
  fireEvent.press(screen.getByText('Munich'));
  expect(onSelect).toHaveBeenCalledTimes(2);
});

test('another user does not see the recent searches', async () => {
  renderSearch();
  await selectAndClear('Munich');
  act(() => useCurrentUserStore.setState({ userId: 'another-user' }));
  await screen.findByText('Where to today?');
  expect(screen.queryByText('Munich')).toBeNull();
});

test('Clear all removes the recent searches', async () => {
  renderSearch();
  await selectAndClear('Munich');
  fireEvent.press(screen.getByText('Clear all'));
  expect(await screen.findByText('Where to today?')).toBeTruthy();
});
