import type { WebSocket } from '@fastify/websocket';
import type { FastifyBaseLogger } from 'fastify';
import { addMilliseconds } from '../addMilliseconds.js';
import type { EndReason } from '../api/socketSchemas.js';
import { closeSitting, renewLease, startSitting, type OpenSitting } from '../database/sittings.js';
import { insertTurn, updateTurnMarking } from '../database/turns.js';
import { applyTurn, createExaminerState, type ExaminerState } from '../examiner/examinerState.js';
import { interpretAnswer, type Interpretation } from '../examiner/interpretAnswer.js';
import { needsMarking, type Answer, type Turn } from '../examiner/turn.js';
import { MAX_PENDING_MESSAGES } from '../limits.js';
import { markExchange } from '../marking/markExchange.js';
import { getQuotaPeriod } from '../quotaPeriod.js';
import type { Services } from '../services.js';
import { SessionChannel, type CandidateAction } from './SessionChannel.js';
import { transcribeAnswer } from './transcribeAnswer.js';

/**
 * Runs one sitting over its socket. Actions are handled one at a time, and closing waits behind
 * them, so an answer that reached the server is stored even if the connection then drops.
 */
export class OralSession {
  private readonly channel: SessionChannel;
  private readonly leaseTimer: NodeJS.Timeout;
  private deadlineTimer: NodeJS.Timeout;
  private state: ExaminerState;
  private askedAt: Date;
  private isStarted = false;
  private isEnding = false;
  private answerCount = 0;
  private queue: Promise<void> = Promise.resolve();
  private pendingActionCount = 0;

  constructor(
    socket: WebSocket,
    private readonly sitting: OpenSitting,
    private readonly services: Services,
    private readonly logger: FastifyBaseLogger,
    private readonly onClosed: () => void,
  ) {
    const { timeouts } = services;
    this.state = createExaminerState(sitting.questions);
    this.askedAt = services.getNow();
    this.channel = new SessionChannel(socket, timeouts.heartbeatMs, {
      onAction: (action) => this.enqueueAction(action),
      onEnd: (reason) => this.requestEnd(reason),
    });
    this.deadlineTimer = setTimeout(() => this.requestEnd('start_timeout'), timeouts.startMs);
    this.leaseTimer = setInterval(() => void this.extendLease(), timeouts.leaseMs / 4);
    this.sendPrompt({ isRepeat: false });
  }

  /** Resolves once the sitting is closed. */
  shutDown(): Promise<void> {
    this.requestEnd('server_shutdown');
    return this.queue;
  }

  private requestEnd(reason: EndReason): void {
    if (this.isEnding) return;
    this.isEnding = true;
    const endedAt = this.services.getNow();
    this.queue = this.queue.then(() => this.close(reason, endedAt));
  }

  private enqueueAction(action: CandidateAction): void {
    if (this.isEnding) return;
    if (++this.pendingActionCount > MAX_PENDING_MESSAGES) return this.requestEnd('rate_limited');
    this.queue = this.queue.then(async () => {
      try {
        await this.handleAction(action);
      } catch (error) {
        this.logger.error({ err: error }, 'Sitting failed');
        this.requestEnd('server_error');
      }
      this.pendingActionCount--;
    });
  }

  private async handleAction(action: CandidateAction): Promise<void> {
    const { promptId } = this.state.prompt;
    if (action.type === 'prompt_played' && this.isStarted) return;
    if (action.promptId !== promptId) {
      return this.channel.sendError(
        'stale_prompt',
        `Expected promptId ${promptId}, received ${action.promptId}`,
      );
    }
    if (action.type === 'prompt_played') return this.start();
    if (action.type === 'repeat') return this.sendPrompt({ isRepeat: true });
    if (!this.isStarted) {
      return this.channel.sendError('not_started', 'No answer is accepted before question_spoken');
    }

    switch (action.type) {
      case 'dont_know':
        return this.recordAnswer({ answerKind: 'dont_know', answerText: '' });
      case 'typed_answer':
        return this.handleInterpretation(interpretAnswer(action.text, 'typed'));
      case 'spoken_answer':
        return this.handleInterpretation(
          await transcribeAnswer(this.services.recognizer, action, this.logger),
        );
    }
  }

  private async start(): Promise<void> {
    if (this.isEnding) return;
    const { pool, getNow, timeouts } = this.services;
    const now = getNow();
    const result = await startSitting(pool, this.sitting, now);
    if ('refusal' in result) return this.requestEnd(result.refusal);

    this.isStarted = true;
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = setTimeout(() => this.requestEnd('time_limit'), timeouts.sittingMs);
    this.channel.send({
      type: 'question_spoken',
      used: result.used,
      resetDate: getQuotaPeriod(now).resetDate,
      timeLimitSec: timeouts.sittingMs / 1000,
    });
  }

  private async handleInterpretation(interpretation: Interpretation): Promise<void> {
    switch (interpretation.type) {
      case 'answer':
        return this.recordAnswer(interpretation.answer);
      case 'repeat':
        return this.sendPrompt({ isRepeat: true });
      case 'rejected': {
        const { reason } = interpretation;
        this.channel.send({
          type: 'answer_rejected',
          promptId: this.state.prompt.promptId,
          reason,
        });
        if (reason === 'not_heard') this.sendPrompt({ isRepeat: true });
      }
    }
  }

  private async recordAnswer(answer: Answer): Promise<void> {
    const { pool, getNow } = this.services;
    const turn: Turn = {
      ...this.state.prompt,
      ...answer,
      askedAt: this.askedAt,
      answeredAt: getNow(),
      marking: null,
      isMarkingDeferred: false,
    };
    try {
      if (!(await insertTurn(pool, this.sitting.id, turn))) return this.requestEnd('cancelled');
    } catch (error) {
      this.logger.error({ err: error }, 'Storing the answer failed');
      return this.channel.sendError(
        'storage_failed',
        `The answer to promptId ${turn.promptId} was not stored; send it again`,
      );
    }
    this.answerCount++;
    this.channel.send({ type: 'transcript', promptId: turn.promptId, text: turn.answerText });

    const nextState = applyTurn(this.state, needsMarking(turn) ? await this.markTurn(turn) : turn);
    if (!nextState) {
      // Advancing promptId makes a queued duplicate of the final answer stale.
      this.state = { ...this.state, prompt: { ...this.state.prompt, promptId: turn.promptId + 1 } };
      return this.requestEnd('completed');
    }
    this.state = nextState;
    this.askedAt = getNow();
    this.sendPrompt({ isRepeat: false });
  }

  private async markTurn(turn: Turn): Promise<Turn> {
    const { pool, grader } = this.services;
    const markedTurn = await markExchange(grader, this.state.question, [
      ...this.state.turns,
      turn,
    ]).then(
      (marking): Turn => ({ ...turn, marking }),
      (error: unknown): Turn => {
        this.logger.warn({ err: error }, 'Marking failed; deferred to the report job');
        return { ...turn, isMarkingDeferred: true };
      },
    );
    try {
      await updateTurnMarking(pool, this.sitting.id, markedTurn);
      return markedTurn;
    } catch (error) {
      this.logger.error({ err: error }, 'Storing the marking failed; deferred to the report job');
      return { ...turn, isMarkingDeferred: true };
    }
  }

  private sendPrompt({ isRepeat }: { isRepeat: boolean }): void {
    if (this.isEnding) return;
    const { prompt, question } = this.state;
    this.channel.send({
      type: 'caption',
      promptId: prompt.promptId,
      kind: prompt.probedPointId === null ? 'question' : 'follow_up',
      isRepeat,
      questionId: question.id,
      questionNumber: prompt.questionIndex + 1,
      moduleId: question.moduleId,
      text: prompt.promptText,
      figure: question.figure,
    });
    void this.sendPromptAudio(this.state, !isRepeat && prompt.probedPointId === null);
  }

  /** With `shouldPrefetch`, then warms the cache with every line that can be asked next. */
  private async sendPromptAudio(state: ExaminerState, shouldPrefetch: boolean): Promise<void> {
    const { prompt, question, questions } = state;
    const audio = await this.synthesize(prompt.promptText);
    if (this.isEnding || this.state.prompt !== prompt) return;
    const mp3Base64 = audio?.toString('base64') ?? null;
    this.channel.send({ type: 'prompt_audio', promptId: prompt.promptId, mp3Base64 });
    if (!audio || !shouldPrefetch) return;

    const nextQuestion = questions[prompt.questionIndex + 1];
    const upcomingTexts = question.markingPoints.map((point) => point.followUpText);
    if (nextQuestion) upcomingTexts.push(nextQuestion.questionText);
    for (const text of upcomingTexts) {
      if (this.isEnding || !(await this.synthesize(text))) return;
    }
  }

  private synthesize(text: string): Promise<Buffer | null> {
    return this.services.synthesizer.synthesize(text).catch((error: unknown) => {
      this.logger.warn({ err: error }, 'Synthesis failed');
      return null;
    });
  }

  private async extendLease(): Promise<void> {
    const { pool, getNow, timeouts } = this.services;
    try {
      const expiresAt = addMilliseconds(getNow(), timeouts.leaseMs);
      if (!(await renewLease(pool, this.sitting.id, expiresAt))) this.requestEnd('cancelled');
    } catch (error) {
      this.logger.warn({ err: error }, 'Lease renewal failed');
    }
  }

  private async close(reason: EndReason, endedAt: Date): Promise<void> {
    clearTimeout(this.deadlineTimer);
    clearInterval(this.leaseTimer);
    try {
      await closeSitting(this.services.pool, this.sitting.id, reason, endedAt);
    } catch (error) {
      this.logger.error(
        { err: error },
        'Closing failed; the sitting closes when its lease expires',
      );
    }
    this.logger.info({ reason, answerCount: this.answerCount }, 'Sitting closed');
    this.channel.send({ type: 'ended', reason, answerCount: this.answerCount });
    this.channel.close();
    this.onClosed();
  }
}
