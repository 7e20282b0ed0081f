import {
  MAX_FRAME_BYTES,
  type ClientMessage,
  type ServerMessage,
} from '../../domain/oral/protocol';
import type { OpenSocket, Socket } from './Socket';

const HEARTBEAT_INTERVAL_MS = 5_000;
/** Counted in heartbeats, so that time spent suspended does not look like a dead connection. */
const MAX_UNANSWERED_HEARTBEATS = 4;

interface ConnectionListener {
  onMessage(message: ServerMessage): void;
  /** Called at most once, and never after `close`. */
  onLost(): void;
}

/** A sitting's socket. React Native never notices a dead connection, so this sends a heartbeat. */
export class SittingConnection {
  private readonly socket: Socket;
  private readonly heartbeatTimer = setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
  private unansweredHeartbeatCount = 0;
  private isClosed = false;

  constructor(
    openSocket: OpenSocket,
    url: string,
    private readonly listener: ConnectionListener,
  ) {
    this.socket = openSocket(url, {
      onText: (text) => {
        this.unansweredHeartbeatCount = 0;
        if (!this.isClosed) listener.onMessage(JSON.parse(text) as ServerMessage);
      },
      onClose: () => this.reportLoss(),
    });
  }

  send(message: ClientMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  sendAudio(bytes: Uint8Array): void {
    for (let offset = 0; offset < bytes.length; offset += MAX_FRAME_BYTES) {
      this.socket.send(bytes.slice(offset, offset + MAX_FRAME_BYTES));
    }
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.heartbeatTimer);
    this.socket.close();
  }

  private sendHeartbeat(): void {
    if (this.unansweredHeartbeatCount >= MAX_UNANSWERED_HEARTBEATS) return this.reportLoss();
    this.unansweredHeartbeatCount += 1;
    this.send({ type: 'heartbeat' });
  }

  private reportLoss(): void {
    if (this.isClosed) return;
    this.close();
    this.listener.onLost();
  }
}
