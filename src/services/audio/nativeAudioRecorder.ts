import { CachesDirectoryPath, exists, read, stat, unlink } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import Sound, {
  AudioEncoderAndroidType,
  AudioSourceAndroidType,
  OutputFormatAndroidType,
  type AudioSet,
} from 'react-native-nitro-sound';
import type { AudioRecorder, RecordingListener } from './AudioRecorder';
import { runSoundTask } from './runSoundTask';

/** iOS chooses the ADTS container from the extension. ADTS can be read while it grows. */
const RECORDING_PATH = `${CachesDirectoryPath}/answer.aac`;
const READ_INTERVAL_MS = 500;
const LEVEL_INTERVAL_SEC = 0.1;
const SILENCE_DB = -160;

/**
 * An iOS release build can lose any numeric setting and use the `AudioQuality` preset's value.
 * These match the `low` preset but for the bit rate, so every mixture is one that AAC accepts.
 */
const AUDIO_SETTINGS: AudioSet = {
  AudioQuality: 'low',
  AudioChannels: 1,
  AudioSamplingRate: 22_050,
  AudioEncodingBitRate: 32_000,
  AVFormatIDKeyIOS: 'aac',
  AudioSourceAndroid: AudioSourceAndroidType.VOICE_RECOGNITION,
  OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
};

interface Recording {
  listener: RecordingListener;
  deliveredByteCount: number;
  readTimer: ReturnType<typeof setInterval>;
}

let activeRecording: Recording | null = null;

async function deliverNewBytes(recording: Recording): Promise<void> {
  // On Android `read` rejects at the end of the file, so the size is checked first.
  const newByteCount = (await stat(RECORDING_PATH)).size - recording.deliveredByteCount;
  if (newByteCount <= 0) return;
  const bytes = toByteArray(
    await read(RECORDING_PATH, newByteCount, recording.deliveredByteCount, 'base64'),
  );
  recording.deliveredByteCount += bytes.length;
  recording.listener.onAudio(bytes);
}

function readActiveRecording(): void {
  // The bytes of a failed read are delivered by the next one.
  void Promise.allSettled([
    runSoundTask(async () => activeRecording && deliverNewBytes(activeRecording)),
  ]);
}

async function stop(): Promise<void> {
  let recording: Recording | null = null;
  const stopping = runSoundTask(async () => {
    recording = activeRecording;
    activeRecording = null;
    if (recording === null) return;
    clearInterval(recording.readTimer);
    Sound.removeRecordBackListener();
    await Sound.stopRecorder();
  });
  const draining = runSoundTask(async () => {
    try {
      if (recording !== null) await deliverNewBytes(recording);
    } finally {
      if (await exists(RECORDING_PATH)) await unlink(RECORDING_PATH);
    }
  });
  // What was written stays decodable when `stopRecorder` fails, so only draining can fail the call.
  await Promise.all([Promise.allSettled([stopping]), draining]);
}

async function start(listener: RecordingListener): Promise<void> {
  // Both calls are queued at once, so that no other sound task can come between them.
  void Promise.allSettled([stop()]);
  await runSoundTask(async () => {
    activeRecording = {
      listener,
      deliveredByteCount: 0,
      readTimer: setInterval(readActiveRecording, READ_INTERVAL_MS),
    };
    Sound.setSubscriptionDuration(LEVEL_INTERVAL_SEC);
    Sound.addRecordBackListener(({ currentMetering = SILENCE_DB }) =>
      listener.onLevel(currentMetering),
    );
    await Sound.startRecorder(RECORDING_PATH, AUDIO_SETTINGS, true);
  });
}

export const nativeAudioRecorder: AudioRecorder = { start, stop };
