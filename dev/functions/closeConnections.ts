import { subscribe } from 'node:diagnostics_channel';
import type { ServerResponse } from 'node:http';

/**
 * With `--inspect-functions` the emulator names the next function over IPC and then sends its request over HTTP. On a
 * kept-alive connection the request can overtake the name and run the previous function. A new connection cannot.
 */
export function closeConnectionsAfterResponse(): void {
  subscribe('http.server.request.start', (message) => {
    (message as { response: ServerResponse }).response.setHeader('Connection', 'close');
  });
}
