import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import sirv from 'sirv';

/** Serves a web build as a host would, with every path leading to the app. */
export async function serveBuild(folder: string, port: number): Promise<Server> {
  const server = createServer(sirv(folder, { single: true, dev: true })).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}
