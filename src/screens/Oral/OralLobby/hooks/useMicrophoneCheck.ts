import { useEffect, useState } from 'react';
import { MIN_AUDIBLE_LEVEL_DB } from '../../../../domain/oral/protocol';
import { SpeechCapture, type LevelSource } from '../../../../services/audio/SpeechCapture';
import { useServices } from '../../../../services/ServicesContext';

const CHECK_DURATION_MS = 5_000;
/** Well above the server's threshold, which room noise can reach. */
const CLEAR_SPEECH_LEVEL_DB = MIN_AUDIBLE_LEVEL_DB + 15;

export type CheckStatus = 'idle' | 'listening' | 'heard' | 'silent' | 'failed';

interface MicrophoneCheck {
  status: CheckStatus;
  subscribeToLevels: LevelSource;
  start(): void;
  finish(): void;
}

function judgeLevel({ peakLevelDb }: SpeechCapture): CheckStatus {
  return peakLevelDb >= CLEAR_SPEECH_LEVEL_DB ? 'heard' : 'silent';
}

/** Meters the microphone for a few seconds. Nothing that it records leaves the device. */
export function useMicrophoneCheck(): MicrophoneCheck {
  const { audioRecorder } = useServices();
  const [status, setStatus] = useState<CheckStatus>('idle');
  const [speech] = useState(
    () =>
      new SpeechCapture(audioRecorder, {
        onAudio: () => undefined,
        onInterrupted: () => setStatus('failed'),
        onFailed: () => setStatus('failed'),
      }),
  );

  useEffect(() => {
    if (status !== 'listening') return undefined;
    speech.record();
    const timer = setTimeout(() => setStatus(judgeLevel(speech)), CHECK_DURATION_MS);
    return () => {
      clearTimeout(timer);
      speech.discard();
    };
  }, [speech, status]);

  return {
    status,
    subscribeToLevels: speech.subscribeToLevels,
    start: () => setStatus('listening'),
    finish: () => setStatus(judgeLevel(speech)),
  };
}
