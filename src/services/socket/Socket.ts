export interface SocketListener {
  onText(text: string): void;
  /** The connection failed, or either side closed it. */
  onClose(): void;
}

export interface Socket {
  /** Drops `frame` unless the connection is open. */
  send(frame: string | Uint8Array): void;
  close(): void;
}

export type OpenSocket = (url: string, listener: SocketListener) => Socket;
