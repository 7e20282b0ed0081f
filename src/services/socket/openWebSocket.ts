import type { Socket, SocketListener } from './Socket';

export function openWebSocket(url: string, listener: SocketListener): Socket {
  const webSocket = new WebSocket(url);
  webSocket.onmessage = (event: MessageEvent<string>) => listener.onText(event.data);
  webSocket.onclose = () => listener.onClose();
  return {
    send(frame) {
      if (webSocket.readyState === WebSocket.OPEN) webSocket.send(frame);
    },
    close: () => webSocket.close(),
  };
}
