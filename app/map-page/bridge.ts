import { mapCommandSchema, parseMessage, type MapCommand, type MapEvent } from './messages';

/** Injected by the host before the page's scripts run. */
declare const ReactNativeWebView: { postMessage(json: string): void };

export function postEvent(event: MapEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

export function addCommandListener(listener: (command: MapCommand) => void): void {
  window.addEventListener(
    'message',
    ({ data }) => {
      const command = parseMessage(mapCommandSchema, data);
      if (command !== null) listener(command);
    },
    // iOS dispatches on `window`. Android dispatches on `document`, without bubbling.
    { capture: true },
  );
}
