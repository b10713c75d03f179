import type { MapService } from '@kinroam/app/src/services/platform/map';
import { usePageHtml, type MapHostProps } from '@kinroam/app/src/services/platform/mapHost';
import { Asset } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';

/** The object that react-native-webview injects on a phone. */
const BRIDGE_SCRIPT = `<script>ReactNativeWebView = { postMessage: (json) => parent.postMessage(json, '/') }</script>`;

async function fetchPageHtml(assetId: number): Promise<string> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}.`);
  return (await response.text()).replace('<head>', `<head>${BRIDGE_SCRIPT}`);
}

export function createBrowserMapService(mapPageAssetId: number): MapService {
  function IframeHost({ ref, label, onMessage, onError }: MapHostProps): ReactNode {
    const html = usePageHtml(() => fetchPageHtml(mapPageAssetId), onError);
    const iframeRef = useRef<HTMLIFrameElement>(null);
    useImperativeHandle(
      ref,
      () => ({ postMessage: (json) => iframeRef.current?.contentWindow?.postMessage(json, '/') }),
      [],
    );

    useEffect(() => {
      function handleMessage({ source, data }: MessageEvent<string>): void {
        if (source === iframeRef.current?.contentWindow) onMessage(data);
      }
      window.addEventListener('message', handleMessage);
      return () => window.removeEventListener('message', handleMessage);
    }, [onMessage]);

    if (html === undefined) return null;
    return (
      <iframe
        ref={iframeRef}
        title={label}
        srcDoc={html}
        style={{ width: '100%', height: '100%', border: 0 }}
      />
    );
  }
  return { Host: IframeHost };
}
