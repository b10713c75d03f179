import { MINUTE_MS } from '@kinroam/domain/time';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useImperativeHandle, useRef, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { WebView } from 'react-native-webview';
import { linkService } from './links';
import { usePageHtml, type MapHostProps } from './mapHost';

export interface MapService {
  /** Runs the map page and fills its parent. */
  Host: ComponentType<MapHostProps>;
}

/** Never requested. It gives the page an origin, which Mapbox GL needs for its workers and tile cache. */
const PAGE_URL = 'https://map.kinroam.invalid/';

/** A process that ends again this soon is not restarted, because each restart is a billed map load. */
const MIN_RESTART_INTERVAL_MS = MINUTE_MS;

/** In an Android release build the asset is a raw resource, which `downloadAsync` copies to a file. */
async function readPageHtml(assetId: number): Promise<string> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`Map page asset ${assetId} has no localUri.`);
  return new File(localUri).text();
}

function openExternalLink(url: string): void {
  if (url.startsWith('https://')) linkService.openUrl(url).catch(console.warn);
}

function handleNavigationRequest({ url }: { url: string }): boolean {
  const isPage = url === PAGE_URL || url === 'about:blank';
  if (!isPage) openExternalLink(url);
  return isPage;
}

export function createMapService(mapPageAssetId: number): MapService {
  function WebViewHost({ ref, onMessage, onError }: MapHostProps): ReactNode {
    const html = usePageHtml(() => readPageHtml(mapPageAssetId), onError);
    const webViewRef = useRef<WebView>(null);
    const [restartedAt, setRestartedAt] = useState(0);
    useImperativeHandle(ref, () => ({ postMessage: (json) => webViewRef.current?.postMessage(json) }), []);

    // Android cannot reuse a WebView whose process has ended, so a new key replaces it.
    function restartWebView(): void {
      if (Date.now() - restartedAt < MIN_RESTART_INTERVAL_MS) onError();
      else setRestartedAt(Date.now());
    }

    if (html === undefined) return null;
    return (
      <WebView
        key={restartedAt}
        ref={webViewRef}
        source={{ html, baseUrl: PAGE_URL }}
        style={styles.webView}
        // The library itself opens any URL outside this list, whatever its scheme.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={handleNavigationRequest}
        onOpenWindow={({ nativeEvent }) => openExternalLink(nativeEvent.targetUrl)}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onError={onError}
        onContentProcessDidTerminate={restartWebView}
        onRenderProcessGone={restartWebView}
        allowsLinkPreview={false}
        automaticallyAdjustContentInsets={false}
        nestedScrollEnabled
        overScrollMode="never"
        scrollEnabled={false}
        setBuiltInZoomControls={false}
        textZoom={100}
      />
    );
  }
  return { Host: WebViewHost };
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
