import { once } from 'node:events';
import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { listenOnLoopback, LOOPBACK_HOST } from '../stack/ports';

const REPLY_TIMEOUT_MS = 5_000;

interface ReplyTarget {
  /** Marks a connection when data in either direction matches it. */
  marker: RegExp;
  reply: RegExp;
}

interface PendingDrop extends ReplyTarget {
  markedClients: Set<Socket>;
  onDropped: () => void;
}

/** A TCP proxy on the loopback interface that can cut its connections and drop replies. */
export class FaultProxy {
  private readonly server = createServer({ noDelay: true }, (client) => this.acceptClient(client));
  private readonly clients = new Set<Socket>();
  private isRefusing = false;
  private resetCount = 0;
  private pendingDrop: PendingDrop | null = null;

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
   * Resets a marked connection instead of forwarding its next reply that matches `target.reply`.
   * Returns false if no such reply arrives within `REPLY_TIMEOUT_MS`.
   */
  dropReply(target: ReplyTarget): Promise<boolean> {
    return new Promise((resolve) => {
      const finishDrop = (isDropped: boolean) => {
        clearTimeout(timer);
        this.pendingDrop = null;
        resolve(isDropped);
      };
      const timer = setTimeout(() => finishDrop(false), REPLY_TIMEOUT_MS);
      this.pendingDrop = { ...target, markedClients: new Set(), onDropped: () => finishDrop(true) };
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
    client.on('data', (chunk) => this.markClientOnMatch(client, chunk));
    // Registered before `pipe`, so the client is reset before the reply is written to it.
    upstream.on('data', (chunk) => {
      this.markClientOnMatch(client, chunk);
      this.dropReplyOnMatch(client, chunk);
    });
    client.pipe(upstream).pipe(client);
  }

  private markClientOnMatch(client: Socket, chunk: Buffer): void {
    const drop = this.pendingDrop;
    if (drop?.marker.test(chunk.toString('latin1'))) drop.markedClients.add(client);
  }

  private dropReplyOnMatch(client: Socket, chunk: Buffer): void {
    const drop = this.pendingDrop;
    if (drop?.markedClients.has(client) && drop.reply.test(chunk.toString('latin1'))) {
      this.resetClient(client);
      drop.onDropped();
    }
  }

  private resetClient(client: Socket): void {
    this.resetCount += 1;
    // libuv refuses to reset a socket that is shutting down.
    if (client.writableEnded) client.destroy();
    else client.resetAndDestroy();
  }
}
