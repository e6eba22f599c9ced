import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { HOST } from './addresses';

export type Stop = () => Promise<unknown>;

/** The default export of each file in dev/side-servers/: something that the functions need beside the emulators. */
export interface SideServer {
  /** A value for each `defineString`; the emulator would wait for a missing one to be typed in. */
  settings?: Record<string, string>;
  /** A value for each `defineSecret`. */
  secrets?: Record<string, string>;
  /** Runs before the emulators are up, in a process where firebase-admin already points at them. */
  start?(): Promise<Stop>;
}

export async function serveOnLoopback(port: number, listener: RequestListener): Promise<Stop> {
  const server = createServer(listener).listen(port, HOST);
  await once(server, 'listening');
  return () => {
    server.close().closeAllConnections();
    return once(server, 'close');
  };
}
