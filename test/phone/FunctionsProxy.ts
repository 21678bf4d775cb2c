import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from '../../dev/stackAddresses';

/** `hanging` never forwards a request. `losing_responses` lets the server commit, and then drops the connection. */
export type NetworkCondition = 'connected' | 'disconnected' | 'hanging' | 'losing_responses';

/** Stands between one phone and the Functions emulator, so that a test can break that phone's requests only. */
export class FunctionsProxy {
  condition: NetworkCondition = 'connected';
  private readonly server = http.createServer((request, response) => this.handleRequest(request, response));

  constructor(private readonly emulatorPort: number) {}

  /** Returns the proxy's port. */
  async start(): Promise<number> {
    await once(this.server.listen(0, LOOPBACK_HOST), 'listening');
    return (this.server.address() as AddressInfo).port;
  }

  stop(): void {
    this.server.closeAllConnections();
    this.server.close();
  }

  private handleRequest(request: http.IncomingMessage, response: http.ServerResponse): void {
    const { condition } = this;
    if (condition === 'hanging') {
      return;
    }
    if (condition === 'disconnected') {
      response.destroy();
      return;
    }
    const { url: path, method, headers } = request;
    const upstream = http.request(
      { host: LOOPBACK_HOST, port: this.emulatorPort, path, method, headers, agent: false },
      (upstreamResponse) => {
        if (condition === 'losing_responses') {
          upstreamResponse.resume();
          response.destroy();
        } else {
          upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers));
        }
      },
    );
    request.pipe(upstream.on('error', () => response.destroy()));
  }
}
