import { SerialQueue } from '../SerialQueue';
import { withTimeout } from '../withTimeout';

const SOUND_TASK_TIMEOUT_MS = 5_000;

const soundQueue = new SerialQueue();

/**
 * nitro-sound's player and recorder share one audio session, and `stopRecorder` can hang, so
 * every call to either goes through this queue with a timeout.
 */
export function runSoundTask<T>(task: () => Promise<T>): Promise<T> {
  return soundQueue.run(() => withTimeout(task(), SOUND_TASK_TIMEOUT_MS));
}
