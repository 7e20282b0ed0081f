import type { DeviceSimulator } from '../../dev/fakes/DeviceSimulator';
import type { ClientMessage, EndReason, ServerMessage } from '../../src/domain/oral/protocol';
import { getNextResetDate } from '../../src/domain/oral/quota';
import type { OralReport } from '../../src/domain/oral/report';
import type { OpenSocket, SocketListener } from '../../src/services/socket/Socket';

export const SITTING_ID = '3f0c1a52-7d0e-4b7a-9c55-0d6a3a1f9e01';
const QUESTION_TEXTS = ['You are in fog. What do you do?', 'Who stands on, and why?'];

/** A scripted server behind the real HTTP client. The browser tests use the real server. */
export class FakeOralServer {
  used = 0;
  /** The report route answers 202 while this is null. */
  report: OralReport | null = null;
  /** The figure that every prompt shows. */
  figure: string | undefined;
  /** Answers every request in place of the routes. */
  override: (() => Response | Promise<Response>) | null = null;
  /** The socket stays open but nothing passes through it. */
  isSocketSilent = false;
  readonly requests: Request[] = [];
  readonly messages: ClientMessage[] = [];
  readonly answers: string[] = [];
  private listener: SocketListener | null = null;
  private bufferedSpeech = '';

  constructor(private readonly simulator: DeviceSimulator) {}

  get routes() {
    return this.requests.map(({ method, url }) => `${method} ${new URL(url).pathname}`);
  }

  fetch = async (request: Request): Promise<Response> => {
    if (this.simulator.getConditions().isOffline) throw new TypeError('Network request failed');
    this.requests.push(request);
    if (this.override) return this.override();

    const usage = { used: this.used, resetDate: getNextResetDate(new Date()) };
    if (request.method === 'DELETE') return new Response(null, { status: 204 });
    if (request.method === 'POST') {
      const sitting = { sittingId: SITTING_ID, wsUrl: 'ws://oral.test/socket', ...usage };
      return Response.json(sitting, { status: 201 });
    }
    if (request.url.endsWith('/quota')) return Response.json({ ...usage, limit: 4 });
    return Response.json(this.report ?? { status: 'pending' }, { status: this.report ? 200 : 202 });
  };

  openSocket: OpenSocket = (_url, listener) => {
    this.listener = listener;
    this.askQuestion(false);
    return { send: (frame) => this.receive(frame), close: () => (this.listener = null) };
  };

  refuseWith(status: number, code: string, details = {}) {
    this.override = () => Response.json({ code, message: code, ...details }, { status });
  }

  send(message: ServerMessage) {
    if (this.isSocketSilent) return;
    void Promise.resolve().then(() => this.listener?.onText(JSON.stringify(message)));
  }

  endSitting(reason: EndReason) {
    this.send({ type: 'ended', reason, answerCount: this.answers.length });
  }

  dropConnection() {
    this.listener?.onClose();
  }

  private askQuestion(isRepeat: boolean) {
    const promptId = this.answers.length + 1;
    this.send({
      type: 'caption',
      promptId,
      kind: promptId === 1 ? 'question' : 'follow_up',
      isRepeat,
      questionId: 'col-fog',
      questionNumber: 1,
      moduleId: 'colregs',
      text: QUESTION_TEXTS[this.answers.length] ?? '',
      figure: this.figure,
    });
    this.send({ type: 'prompt_audio', promptId, mp3Base64: 'AAAA' });
  }

  private storeAnswer(promptId: number, text: string) {
    this.answers.push(text);
    this.send({ type: 'transcript', promptId, text });
    if (this.answers.length < QUESTION_TEXTS.length) this.askQuestion(false);
    else this.endSitting('completed');
  }

  private receive(frame: string | Uint8Array) {
    if (this.isSocketSilent) return;
    if (typeof frame !== 'string') {
      this.bufferedSpeech += new TextDecoder().decode(frame);
      return;
    }
    const message: ClientMessage = JSON.parse(frame);
    if (message.type === 'heartbeat') return this.send({ type: 'heartbeat_ack' });
    const isStarted = this.messages.some(({ type }) => type === 'prompt_played');
    this.messages.push(message);

    switch (message.type) {
      case 'prompt_played': {
        if (isStarted) return;
        this.used += 1;
        const resetDate = getNextResetDate(new Date());
        return this.send({
          type: 'question_spoken',
          used: this.used,
          resetDate,
          timeLimitSec: 1200,
        });
      }
      case 'answer_start':
        this.bufferedSpeech = '';
        return;
      case 'answer_end': {
        const { promptId } = message;
        const speech = this.bufferedSpeech.trim();
        if (speech) return this.storeAnswer(promptId, speech);
        this.send({ type: 'answer_rejected', promptId, reason: 'not_heard' });
        return this.askQuestion(true);
      }
      case 'typed_answer':
        return this.storeAnswer(message.promptId, message.text);
      case 'dont_know':
        return this.storeAnswer(message.promptId, '');
      case 'repeat':
        return this.askQuestion(true);
      case 'end':
        return this.endSitting('candidate_ended');
    }
  }
}
