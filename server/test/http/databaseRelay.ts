import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import pg from 'pg';

export interface DatabaseRelay {
  /** Reaches the same database through the relay. */
  databaseUrl: string;
  /** Drops every connection and refuses new ones, as a stopped PostgreSQL does. */
  stop(): Promise<void>;
  start(): Promise<void>;
}

/** Starts a TCP relay on loopback, since a test must not stop the developer's PostgreSQL. */
export async function startDatabaseRelay(databaseUrl: string): Promise<DatabaseRelay> {
  const { host, port } = new pg.Client(databaseUrl);
  const upstreamAddress = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(upstreamAddress), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const relayPort = (server.address() as AddressInfo).port;

  const relayUrl = new URL(databaseUrl);
  relayUrl.searchParams.set('host', '127.0.0.1');
  relayUrl.searchParams.set('port', String(relayPort));
  return {
    databaseUrl: relayUrl.href,
    async stop() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
    async start() {
      await once(server.listen(relayPort, '127.0.0.1'), 'listening');
    },
  };
}
