import { once } from 'node:events';
import { type AddressInfo, createServer, type Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Returns the bound port. Port 0 selects a free one. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Rejects with EADDRINUSE if `port` is given and taken. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer();
  const freePort = await listenOnLoopback(server, port);
  await once(server.close(), 'close');
  return freePort;
}
