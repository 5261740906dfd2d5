import type { ApiClient } from '../../api/client';
import type { Schemas } from '../../api/types';
import type { Unsubscribe } from '../../interfaces/subscription';
import type { WebSocketClient, WebSocketConnection } from '../../interfaces/web-socket-client';
import { BackoffTimer } from '../../lib/backoff-timer';

/** The server sends a heartbeat every 25 s. */
export const IDLE_TIMEOUT_MS = 60_000;

/** `disconnected` is raised locally, when a connection ends or cannot be opened. */
type EventListener = (type: Schemas['EventType'] | 'disconnected') => void;

/** The server's WebSocket. Events can be missed, so a listener also refetches on `ready`. */
export class LiveEvents {
  private readonly listeners = new Set<EventListener>();
  private readonly backoffTimer = new BackoffTimer(() => this.openConnection());
  private connection: WebSocketConnection | null = null;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly api: ApiClient,
    private readonly webSocketClient: WebSocketClient,
  ) {}

  addListener(listener: EventListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Replaces any current connection, and keeps reconnecting until `disconnect`. */
  connect(): void {
    this.disconnect();
    this.openConnection();
  }

  disconnect(): void {
    this.backoffTimer.reset();
    this.closeConnection();
  }

  private openConnection(): void {
    const { uri, headers } = this.api.getRemoteSource('/events');
    const token = headers.Authorization?.replace('Bearer ', '');
    this.connection = this.webSocketClient.connect(uri.replace(/^http/, 'ws'), {
      onOpen: () => this.connection?.sendText(JSON.stringify({ token })),
      onMessage: (text) => this.handleMessage(text),
      onClose: () => this.handleConnectionLoss(),
    });
    this.restartIdleTimer();
  }

  private closeConnection(): void {
    clearTimeout(this.idleTimer);
    this.connection?.close();
    this.connection = null;
  }

  private handleMessage(text: string): void {
    const { type } = JSON.parse(text) as Schemas['Event'];
    this.restartIdleTimer();
    if (type === 'ready') this.backoffTimer.reset();
    for (const listener of this.listeners) listener(type);
  }

  private handleConnectionLoss(): void {
    this.closeConnection();
    this.backoffTimer.scheduleRetry();
    for (const listener of this.listeners) listener('disconnected');
  }

  /** A connection that a router has dropped raises no close event. */
  private restartIdleTimer(): void {
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.handleConnectionLoss(), IDLE_TIMEOUT_MS);
  }
}
