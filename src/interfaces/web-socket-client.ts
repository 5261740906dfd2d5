export interface WebSocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** The connection ended, or could not be opened. */
  onClose(): void;
}

export interface WebSocketConnection {
  sendText(text: string): void;
  /** No handler is called afterwards. */
  close(): void;
}

export interface WebSocketClient {
  connect(url: string, handlers: WebSocketHandlers): WebSocketConnection;
}
