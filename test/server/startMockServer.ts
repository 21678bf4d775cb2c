import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

interface MockServer {
  host: string;
  requests: { method?: string; url?: string; headers: IncomingHttpHeaders; body: unknown }[];
  /** Replace it to change the response. */
  respond(response: ServerResponse): void;
  close(): void;
}

/** An HTTP server on a free loopback port that records JSON requests. */
export async function startMockServer(): Promise<MockServer> {
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    mockServer.requests.push({ method, url, headers, body: await json(request) });
    mockServer.respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const mockServer: MockServer = {
    host: `127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [],
    respond: (response) => response.writeHead(200, { 'content-type': 'application/json' }).end('{}'),
    close: () => server.close().closeAllConnections(),
  };
  return mockServer;
}
