import type {
  WebSocketClient,
  WebSocketConnection,
  WebSocketHandlers,
} from '../../src/interfaces/web-socket-client';

interface FakeConnection {
  url: string;
  handlers: WebSocketHandlers;
  sentTexts: string[];
  isClosed: boolean;
}

/** Opens no socket. A test plays the server by calling a connection's handlers. */
export class FakeWebSocketClient implements WebSocketClient {
  readonly connections: FakeConnection[] = [];

  connect(url: string, handlers: WebSocketHandlers): WebSocketConnection {
    const connection: FakeConnection = { url, handlers, sentTexts: [], isClosed: false };
    this.connections.push(connection);
    return {
      sendText: (text) => connection.sentTexts.push(text),
      close() {
        connection.isClosed = true;
      },
    };
  }

  /** Delivers a server event to every open connection. */
  emitEvent(type: string): void {
    for (const { handlers, isClosed } of [...this.connections]) {
      if (!isClosed) handlers.onMessage(JSON.stringify({ type }));
    }
  }
}
