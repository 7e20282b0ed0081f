import type { WebSocket } from '@fastify/websocket';
import { z } from 'zod';
import {
  clientMessageSchema,
  type ClientMessage,
  type EndReason,
  type ServerMessage,
  type SocketErrorCode,
} from '../api/socketSchemas.js';
import { jsonTextSchema } from '../jsonText.js';
import { MAX_FRAMES_PER_SECOND, MAX_UNSENT_BYTES } from '../limits.js';
import { AnswerAudioBuffer } from './AnswerAudioBuffer.js';

const NORMAL_CLOSURE = 1000;

export interface SpokenAnswer {
  type: 'spoken_answer';
  promptId: number;
  /** Null when it exceeded the size limit. */
  audio: Buffer | null;
  peakLevelDb?: number;
}

/** A client message that concerns a prompt, with a spoken answer's frames assembled into one. */
export type CandidateAction =
  | Extract<ClientMessage, { type: 'prompt_played' | 'typed_answer' | 'dont_know' | 'repeat' }>
  | SpokenAnswer;

interface ChannelListener {
  onAction(action: CandidateAction): void;
  onEnd(reason: EndReason): void;
}

const textFrameSchema = jsonTextSchema.pipe(clientMessageSchema);

/** The transport of a sitting: framing, validation, heartbeat and rate limit. */
export class SessionChannel {
  private readonly heartbeatTimer: NodeJS.Timeout;
  private recording: AnswerAudioBuffer | null = null;
  private rateWindow = { startMs: 0, frameCount: 0 };

  constructor(
    private readonly socket: WebSocket,
    heartbeatTimeoutMs: number,
    private readonly listener: ChannelListener,
  ) {
    this.heartbeatTimer = setTimeout(() => listener.onEnd('connection_lost'), heartbeatTimeoutMs);
    socket.on('message', (data: Buffer, isBinary) => this.receiveFrame(data, isBinary));
    socket.on('close', () => listener.onEnd('connection_lost'));
  }

  send(message: ServerMessage): void {
    if (this.socket.readyState !== this.socket.OPEN) return;
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(message));
  }

  sendError(code: SocketErrorCode, message: string): void {
    this.send({ type: 'error', code, message });
  }

  close(): void {
    clearTimeout(this.heartbeatTimer);
    this.socket.close(NORMAL_CLOSURE);
  }

  private receiveFrame(data: Buffer, isBinary: boolean): void {
    this.heartbeatTimer.refresh();
    if (this.countFrame() > MAX_FRAMES_PER_SECOND) return this.listener.onEnd('rate_limited');

    if (isBinary) {
      if (this.recording) this.recording.append(data);
      else this.sendError('unexpected_audio', 'A binary frame must follow answer_start');
      return;
    }
    const result = textFrameSchema.safeParse(data.toString());
    if (result.success) this.receiveMessage(result.data);
    else this.sendError('invalid_message', z.prettifyError(result.error));
  }

  /** Returns the number of frames in the current one-second window. */
  private countFrame(): number {
    const nowMs = performance.now();
    if (nowMs - this.rateWindow.startMs >= 1000)
      this.rateWindow = { startMs: nowMs, frameCount: 0 };
    return ++this.rateWindow.frameCount;
  }

  private receiveMessage(message: ClientMessage): void {
    switch (message.type) {
      case 'heartbeat':
        return this.send({ type: 'heartbeat_ack' });
      case 'end':
        return this.listener.onEnd('candidate_ended');
      case 'answer_start':
        this.recording = new AnswerAudioBuffer(message.promptId);
        return;
      case 'answer_end':
        return this.finishRecording(message.promptId, message.peakLevelDb);
      case 'prompt_played':
      case 'typed_answer':
      case 'dont_know':
      case 'repeat':
        return this.listener.onAction(message);
    }
  }

  private finishRecording(promptId: number, peakLevelDb: number | undefined): void {
    if (this.recording?.promptId !== promptId) {
      return this.sendError(
        'unexpected_audio',
        `No answer_start was sent for promptId ${promptId}`,
      );
    }
    const audio = this.recording.getAudio();
    this.recording = null;
    this.listener.onAction({ type: 'spoken_answer', promptId, audio, peakLevelDb });
  }
}
