import type { WebSocketClient } from '../interfaces/web-socket-client';

export function createWebSocketClient(): WebSocketClient {
  return {
    connect(url, handlers) {
      const socket = new WebSocket(url);
      socket.onopen = () => handlers.onOpen();
      socket.onmessage = (event) => handlers.onMessage(String(event.data));
      // A failure also ends in a close event.
      socket.onclose = () => handlers.onClose();
      return {
        sendText: (text) => socket.send(text),
        close() {
          socket.onopen = null;
          socket.onmessage = null;
          socket.onclose = null;
          socket.close();
        },
      };
    },
  };
}
