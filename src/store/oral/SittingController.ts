import { toByteArray } from 'base64-js';
import type { Caption, ClientMessage, EndReason, ServerMessage } from '../../domain/oral/protocol';
import {
  INITIAL_SITTING_STATE,
  isPromptOpen,
  type AnswerProblem,
  type SittingState,
} from '../../domain/oral/sittingState';
import { SpeechCapture, type LevelSource } from '../../services/audio/SpeechCapture';
import type { Services } from '../../services/Services';
import { SittingConnection } from '../../services/socket/SittingConnection';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { AppDispatch } from '../createStore';
import { addPendingReport, removePendingReport, setLiveSittingId, setQuotaUsage } from './slice';

/** A spoken answer is submitted this long before the time limit, which would discard it. */
const FINAL_SUBMISSION_MARGIN_MS = 5_000;

/** Runs one sitting: the socket, the examiner's audio and the microphone. */
export class SittingController {
  private state = INITIAL_SITTING_STATE;
  private readonly listeners = new Set<() => void>();
  private readonly speech: SpeechCapture;
  private connection: SittingConnection | null = null;
  private finalSubmissionTimer: ReturnType<typeof setTimeout> | undefined;
  private playbackId = 0;
  private resumeAction = (): void => this.repeatPrompt();
  private isAppActive = true;
  private isTypingPreferred = false;
  private hasSentPromptPlayed = false;
  private hasSubmittedAnswer = false;

  readonly subscribeToLevels: LevelSource;

  constructor(
    private readonly services: Services,
    private readonly dispatch: AppDispatch,
    private readonly sittingId: string,
  ) {
    this.speech = new SpeechCapture(services.audioRecorder, {
      onAudio: (bytes) => this.connection?.sendAudio(bytes),
      onInterrupted: () => this.pauseRecording(null),
      onFailed: () => this.pauseRecording('microphone_failed'),
    });
    this.subscribeToLevels = this.speech.subscribeToLevels;
  }

  getState = (): SittingState => this.state;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens the socket. The returned function abandons the sitting if it is still open. */
  connect(wsUrl: string): Unsubscribe {
    const { appLifecycle, keepAwake, network, openSocket } = this.services;
    this.dispatch(setLiveSittingId(this.sittingId));
    void keepAwake.activate();
    this.connection = new SittingConnection(openSocket, wsUrl, {
      onMessage: (message) => this.handleMessage(message),
      onLost: () => this.finish('connection_lost'),
    });
    const unsubscribes = [
      appLifecycle.subscribe((isActive) => this.handleLifecycle(isActive)),
      network.subscribe((isOnline) => isOnline || this.finish('connection_lost')),
    ];
    return () => {
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      this.finish('connection_lost');
    };
  }

  /** Skips the rest of the prompt's audio, or leaves typing for the microphone. */
  startAnswer(mode?: 'spoken' | 'typed'): void {
    if (!isPromptOpen(this.state.phase)) return;
    if (mode) this.isTypingPreferred = mode === 'typed';
    this.openAnswer();
  }

  resume(): void {
    if (this.state.phase === 'paused') this.resumeAction();
  }

  repeatPrompt(): void {
    if (!isPromptOpen(this.state.phase)) return;
    this.stopAudio();
    this.update({ phase: 'asking' });
    this.sendForPrompt((promptId) => ({ type: 'repeat', promptId }));
  }

  async submitSpokenAnswer(): Promise<void> {
    if (this.state.phase !== 'listening') return;
    this.beginMarking();
    const isComplete = await this.speech.stop();
    if (!isComplete) return this.offerRetry('microphone_failed');
    const { peakLevelDb } = this.speech;
    this.sendForPrompt((promptId) => ({ type: 'answer_end', promptId, peakLevelDb }));
  }

  submitTypedAnswer(text: string): void {
    this.submitAnswer((promptId) => ({ type: 'typed_answer', promptId, text }));
  }

  submitDontKnow(): void {
    this.submitAnswer((promptId) => ({ type: 'dont_know', promptId }));
  }

  end(): void {
    if (this.state.phase === 'ended') return;
    if (!this.hasSentPromptPlayed) return this.finish('candidate_ended');
    this.stopAudio();
    this.update({ phase: 'ending', problem: null });
    this.connection?.send({ type: 'end' });
  }

  private handleMessage(message: ServerMessage): void {
    const { phase, prompt, answeredPrompts } = this.state;
    switch (message.type) {
      case 'caption':
        return this.showPrompt(message);
      case 'prompt_audio':
        if (phase === 'asking' && message.promptId === prompt?.promptId) {
          void this.playPrompt(message.mp3Base64);
        }
        return;
      case 'question_spoken':
        this.dispatch(setQuotaUsage(message));
        this.startTimer(message.timeLimitSec * 1000);
        if (phase === 'starting') this.openAnswer();
        return;
      case 'transcript':
        if (prompt) {
          this.update({
            answeredPrompts: [...answeredPrompts, { prompt, answerText: message.text }],
          });
        }
        return;
      case 'answer_rejected':
        return this.offerRetry(message.reason);
      case 'error':
        return this.offerRetry('transcription_failed');
      case 'ended':
        return this.finish(message.reason, message.answerCount);
    }
  }

  private showPrompt(prompt: Caption): void {
    const { phase } = this.state;
    const isAnswering = phase === 'starting' || phase === 'listening' || phase === 'typing';
    // A requested repeat can arrive after the candidate has started to answer after all.
    if (phase === 'ending' || (prompt.isRepeat && isAnswering)) return;
    this.update({ prompt, phase: 'asking' });
    if (!this.isAppActive) this.pause(() => this.repeatPrompt());
  }

  /** A prompt whose audio is missing or fails is answered from its caption. */
  private async playPrompt(mp3Base64: string | null): Promise<void> {
    const playbackId = ++this.playbackId;
    if (mp3Base64 !== null) {
      const bytes = toByteArray(mp3Base64);
      await Promise.allSettled([this.services.audioPlayer.play({ bytes, format: 'mp3' })]);
    }
    if (playbackId === this.playbackId) this.openAnswer();
  }

  private openAnswer(): void {
    this.stopAudio();
    if (this.state.timer === null) {
      this.hasSentPromptPlayed = true;
      this.update({ phase: 'starting' });
      this.sendForPrompt((promptId) => ({ type: 'prompt_played', promptId }));
    } else if (this.isTypingPreferred) {
      this.update({ phase: 'typing' });
    } else if (this.isAppActive) {
      this.sendForPrompt((promptId) => ({ type: 'answer_start', promptId }));
      this.record();
    } else {
      this.pause(() => this.openAnswer());
    }
  }

  private record(): void {
    const { problem } = this.state;
    // `not_heard` reopens the microphone by itself, so its message must outlast that.
    this.update({ phase: 'listening', problem: problem === 'not_heard' ? problem : null });
    this.speech.record();
  }

  private submitAnswer(buildMessage: (promptId: number) => ClientMessage): void {
    if (!isPromptOpen(this.state.phase) || this.state.timer === null) return;
    this.stopAudio();
    this.beginMarking();
    this.sendForPrompt(buildMessage);
  }

  /** The pending report is stored first, so that it survives the app being killed. */
  private beginMarking(): void {
    const startedAt = new Date(this.state.timer?.startedAtMs ?? 0).toISOString();
    this.hasSubmittedAnswer = true;
    this.dispatch(addPendingReport({ sittingId: this.sittingId, startedAt }));
    this.update({ phase: 'marking', problem: null });
  }

  private offerRetry(problem: AnswerProblem): void {
    if (this.state.phase !== 'marking') return;
    this.update({ problem });
    this.pause(() => this.openAnswer());
  }

  private handleLifecycle(isActive: boolean): void {
    this.isAppActive = isActive;
    if (isActive) return;
    if (this.state.phase === 'listening') return this.pauseRecording(null);
    if (this.state.phase !== 'asking') return;
    this.stopAudio();
    this.pause(() => this.repeatPrompt());
  }

  /** Keeps what has been said: resuming adds to the same answer. */
  private pauseRecording(problem: AnswerProblem | null): void {
    void this.speech.stop();
    this.update({ problem });
    this.pause(() => this.record());
  }

  private pause(resumeAction: () => void): void {
    this.resumeAction = resumeAction;
    this.update({ phase: 'paused' });
  }

  private startTimer(limitMs: number): void {
    this.update({ timer: { startedAtMs: this.services.clock.now().getTime(), limitMs } });
    this.finalSubmissionTimer = setTimeout(
      () => void this.submitSpokenAnswer(),
      limitMs - FINAL_SUBMISSION_MARGIN_MS,
    );
  }

  private stopAudio(): void {
    this.playbackId += 1;
    void Promise.allSettled([this.services.audioPlayer.stop()]);
    this.speech.discard();
  }

  /** Without the server's `answerCount`, an answer that was sent may have been stored. */
  private finish(reason: EndReason, answerCount?: number): void {
    if (this.state.phase === 'ended') return;
    const isConfirmed = answerCount !== undefined;
    const hasReport = isConfirmed ? answerCount > 0 : this.hasSubmittedAnswer;
    const isUncounted = isConfirmed ? this.state.timer === null : !this.hasSentPromptPlayed;
    this.stopAudio();
    clearTimeout(this.finalSubmissionTimer);
    this.connection?.close();
    void this.services.keepAwake.deactivate();
    if (!hasReport) this.dispatch(removePendingReport(this.sittingId));
    this.dispatch(setLiveSittingId(null));
    this.update({ phase: 'ended', outcome: { reason, hasReport, isUncounted } });
  }

  private sendForPrompt(buildMessage: (promptId: number) => ClientMessage): void {
    if (this.state.prompt) this.connection?.send(buildMessage(this.state.prompt.promptId));
  }

  private update(change: Partial<SittingState>): void {
    this.state = { ...this.state, ...change };
    this.listeners.forEach((listener) => listener());
  }
}
