import type { IncomingHttpHeaders } from 'node:http';

import {
  createTileStandIn,
  refuse,
  startTileStandIn,
  type Reason,
} from '../../dev/tiles/tileStandIn';

type Call = 'createSession' | 'viewport' | '2dtiles';

/** The tile stand-in on loopback, with a record of its requests and faults to order. */
export async function startTileServer(port = 0) {
  let standIn = createTileStandIn();
  const requests: { url: URL; headers: IncomingHttpHeaders }[] = [];
  const faults = new Map<Call, Reason>();

  const server = await startTileStandIn({ host: '127.0.0.1', port }, (request, response) => {
    if (request.method === 'OPTIONS') return standIn(request, response);
    const url = new URL(request.url!, 'http://localhost');
    requests.push({ url, headers: request.headers });
    const fault = [...faults].find(([call]) => url.pathname.includes(call));
    return fault ? refuse(response, fault[1]) : standIn(request, response);
  });

  return {
    url: `http://127.0.0.1:${server.port}`,
    close: server.close,
    faults,
    calls: (call: Call) => requests.filter(({ url }) => url.pathname.includes(call)),
    expireTokens: () => void (standIn = createTileStandIn()),
  };
}

export type TileServer = Awaited<ReturnType<typeof startTileServer>>;
