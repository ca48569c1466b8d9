import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback proxy that a test can pull out, so that a shared service need never be stopped. */
export async function cableTo(address: string, usualPort?: number) {
  const url = new URL(address);
  const target = { host: url.hostname, port: Number(url.port || usualPort) };
  const sockets = new Set<Socket>();
  let isPluggedIn = true;

  const proxy = createServer((socket) => {
    if (!isPluggedIn) return void socket.resetAndDestroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  return {
    url: url.href,
    pullOut() {
      isPluggedIn = false;
      sockets.forEach((socket) => socket.destroy());
    },
    /** Open connections stay open but carry nothing, as after a failover. New ones work. */
    silenceConnections() {
      sockets.forEach((socket) => socket.unpipe().unref());
    },
    plugIn() {
      isPluggedIn = true;
    },
  };
}
