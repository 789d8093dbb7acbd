import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;

export interface DatabaseProxy {
  url: string;
  start(): Promise<void>;
  /** Drops every connection and refuses new ones, as a stopped database does. */
  stop(): void;
}

/** Starts a TCP proxy on loopback in front of `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const target = new URL(databaseUrl);
  const sockets: Socket[] = [];
  const server = net.createServer((client) => {
    const upstream = net.connect(Number(target.port || DEFAULT_POSTGRES_PORT), target.hostname);
    sockets.push(client, upstream);
    pipeline(client, upstream, client, () => {});
  });

  let port = 0;
  async function start(): Promise<void> {
    await once(server.listen(port, '127.0.0.1'), 'listening');
    port = (server.address() as AddressInfo).port;
  }
  function stop(): void {
    server.close();
    for (const socket of sockets.splice(0)) socket.destroy();
  }

  await start();
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;
  return { url: url.href, start, stop };
}
