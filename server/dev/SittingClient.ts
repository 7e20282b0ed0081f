import { EventEmitter, once } from 'node:events';
import { WebSocket } from 'ws';
import {
  serverMessageSchema,
  type ClientMessage,
  type ServerMessage,
} from '../src/api/socketSchemas.js';

const MESSAGE_TIMEOUT_MS = 20_000;

type MessageOfType<Type> = Extract<ServerMessage, { type: Type }>;

/** The app's side of the socket protocol, for the tests and the benchmark. */
export class SittingClient {
  /** Resolves to the close code. */
  readonly closed: Promise<number>;
  private readonly unreadMessages: ServerMessage[] = [];
  private readonly events = new EventEmitter();

  private constructor(readonly socket: WebSocket) {
    this.closed = new Promise((resolve) => socket.on('close', resolve));
    socket.on('message', (data: Buffer) => {
      this.unreadMessages.push(serverMessageSchema.parse(JSON.parse(data.toString())));
      this.events.emit('message');
    });
  }

  static async connect(wsUrl: string): Promise<SittingClient> {
    const client = new SittingClient(new WebSocket(wsUrl));
    await once(client.socket, 'open');
    return client;
  }

  send(message: ClientMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  sendAudio(promptId: number, chunks: Buffer[], peakLevelDb?: number): void {
    this.send({ type: 'answer_start', promptId });
    for (const chunk of chunks) this.socket.send(chunk);
    this.send({ type: 'answer_end', promptId, peakLevelDb });
  }

  /** Removes and returns the oldest unread message that has one of `types`. */
  async waitFor<Type extends ServerMessage['type']>(
    ...types: Type[]
  ): Promise<MessageOfType<Type>> {
    for (;;) {
      const index = this.unreadMessages.findIndex(({ type }) => types.includes(type as Type));
      if (index >= 0) return this.unreadMessages.splice(index, 1)[0] as MessageOfType<Type>;
      await once(this.events, 'message', { signal: AbortSignal.timeout(MESSAGE_TIMEOUT_MS) });
    }
  }

  async playFirstQuestion(): Promise<MessageOfType<'question_spoken' | 'ended'>> {
    const { promptId } = await this.waitFor('caption');
    await this.waitFor('prompt_audio');
    this.send({ type: 'prompt_played', promptId });
    return this.waitFor('question_spoken', 'ended');
  }

  /** Resolves to the examiner's next line, or to `ended`. */
  typeAnswer(promptId: number, text: string): Promise<MessageOfType<'caption' | 'ended'>> {
    this.send({ type: 'typed_answer', promptId, text });
    return this.waitFor('caption', 'ended');
  }

  end(): Promise<MessageOfType<'ended'>> {
    this.send({ type: 'end' });
    return this.waitFor('ended');
  }
}
