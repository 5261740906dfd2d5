import { once } from 'node:events';
import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { listenOnLoopback, LOOPBACK_HOST } from '../stack/ports';

const REPLY_TIMEOUT_MS = 2_000;
const REPLY_PREFIX_BYTES = 32;

/** A TCP proxy on the loopback interface that can cut its connections and drop replies. */
export class FaultProxy {
  private readonly server = createServer({ noDelay: true }, (client) => this.acceptClient(client));
  private readonly clients = new Set<Socket>();
  private isRefusing = false;
  private resetCount = 0;
  private shouldDropReply: ((replyPrefix: string) => boolean) | null = null;

  constructor(private readonly upstreamAddress: NetConnectOpts) {}

  /** Returns `url` with the proxy's host and port in place of its own. */
  async startListening(url: string): Promise<URL> {
    const proxyUrl = new URL(url);
    proxyUrl.hostname = LOOPBACK_HOST;
    proxyUrl.port = String(await listenOnLoopback(this.server));
    return proxyUrl;
  }

  /** Resets every connection, and new ones for `outageMs`. Returns whether there was any. */
  async cutConnections(outageMs: number): Promise<boolean> {
    this.resetCount = 0;
    this.isRefusing = true;
    for (const client of this.clients) this.resetClient(client);
    await sleep(outageMs);
    this.isRefusing = false;
    return this.resetCount > 0;
  }

  /**
   * Forwards `skipCount` replies whose start matches `pattern`, and resets the connection of the
   * next one. Returns false if that one does not arrive within `REPLY_TIMEOUT_MS`.
   */
  dropReply(pattern: RegExp, skipCount: number): Promise<boolean> {
    return new Promise((resolve) => {
      let matchCount = 0;
      const finishFault = (isDropped: boolean) => {
        clearTimeout(timer);
        this.shouldDropReply = null;
        resolve(isDropped);
      };
      const timer = setTimeout(() => finishFault(false), REPLY_TIMEOUT_MS);
      this.shouldDropReply = (replyPrefix) => {
        const isDropped = pattern.test(replyPrefix) && ++matchCount > skipCount;
        if (isDropped) finishFault(true);
        return isDropped;
      };
    });
  }

  async stop(): Promise<void> {
    for (const client of this.clients) client.destroy();
    await once(this.server.close(), 'close');
  }

  private acceptClient(client: Socket): void {
    client.on('error', () => client.destroy());
    if (this.isRefusing) return this.resetClient(client);

    const upstream = connect({ ...this.upstreamAddress, noDelay: true });
    this.clients.add(client);
    client.on('close', () => {
      this.clients.delete(client);
      upstream.destroy();
    });
    upstream.on('error', () => client.destroy());
    // Registered before `pipe`, so the client is reset before the reply is written to it.
    upstream.on('data', (chunk) => {
      const replyPrefix = chunk.toString('latin1', 0, REPLY_PREFIX_BYTES);
      if (this.shouldDropReply?.(replyPrefix)) this.resetClient(client);
    });
    client.pipe(upstream).pipe(client);
  }

  private resetClient(client: Socket): void {
    this.resetCount += 1;
    // libuv refuses to reset a socket that is shutting down.
    if (client.writableEnded) client.destroy();
    else client.resetAndDestroy();
  }
}
