import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { createRef } from 'react';
import { renderWithServices } from '../../../test/renderWithServices';
import { linkService } from './links';
import { createMapService } from './map';

const mockPostMessage = jest.fn();

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ text: async () => `contents of ${uri}` })),
}));
jest.mock('./links', () => ({ linkService: { openUrl: jest.fn(async () => {}) } }));
jest.mock('react-native-webview', () => ({
  WebView({ ref, ...props }) {
    const { View } = require('react-native');
    require('react').useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
    return <View testID="webView" {...props} />;
  },
}));

const { Host } = createMapService(1);

function renderHost(downloadAsync = async () => ({ localUri: 'file:///map.html' })) {
  jest.clearAllMocks();
  Asset.fromModule.mockReturnValue({ downloadAsync });
  const props = { ref: createRef(), label: 'Map', onMessage: jest.fn(), onError: jest.fn() };
  renderWithServices(<Host {...props} />);
  return props;
}

const findWebView = () => screen.findByTestId('webView');

test('loads the bundled page from its local file', async () => {
  renderHost();
  expect((await findWebView()).props.source.html).toBe('contents of file:///map.html');
});

test('reports a page that cannot be read', async () => {
  const { onError } = renderHost(() => Promise.reject(new Error('Unable to download asset')));
  await waitFor(() => expect(onError).toHaveBeenCalled());
});

test('passes messages in both directions', async () => {
  const { ref, onMessage } = renderHost();
  fireEvent(await findWebView(), 'message', { nativeEvent: { data: 'event' } });
  ref.current.postMessage('command');
  expect([onMessage.mock.calls, mockPostMessage.mock.calls]).toEqual([[['event']], [['command']]]);
});

test('lets the page itself load', async () => {
  renderHost();
  const { props } = await findWebView();
  expect(props.onShouldStartLoadWithRequest({ url: props.source.baseUrl })).toBe(true);
});

test.each([
  ['https://maps.example/about', 1],
  ['tel:5550100', 0],
])('refuses navigation to %s and opens it outside %i times', async (url, openCount) => {
  renderHost();
  expect((await findWebView()).props.onShouldStartLoadWithRequest({ url })).toBe(false);
  expect(linkService.openUrl).toHaveBeenCalledTimes(openCount);
});

test('opens an attribution link outside the app', async () => {
  renderHost();
  fireEvent(await findWebView(), 'openWindow', { nativeEvent: { targetUrl: 'https://maps.example/about' } });
  expect(linkService.openUrl).toHaveBeenCalledWith('https://maps.example/about');
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'replaces the WebView on %s',
  async (eventName) => {
    renderHost();
    const firstWebView = await findWebView();
    fireEvent(firstWebView, eventName);
    expect((await findWebView()) === firstWebView).toBe(false);
  },
);

test('reports a process that ends again right after its restart', async () => {
  const { onError } = renderHost();
  fireEvent(await findWebView(), 'renderProcessGone');
  fireEvent(await findWebView(), 'renderProcessGone');
  expect(onError).toHaveBeenCalledTimes(1);
});
