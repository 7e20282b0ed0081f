import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import Sound from 'react-native-nitro-sound';
import type { AudioClip, AudioPlayer } from './AudioPlayer';
import { runSoundTask } from './runSoundTask';

let resolvePlayback: (() => void) | null = null;

function finishPlayback(): void {
  Sound.removePlaybackEndListener();
  resolvePlayback?.();
  resolvePlayback = null;
}

async function stopPlayback(): Promise<void> {
  if (resolvePlayback === null) return;
  finishPlayback();
  await Sound.stopPlayer();
}

function play({ bytes, format }: AudioClip): Promise<void> {
  return new Promise((resolve, reject) => {
    runSoundTask(async () => {
      await stopPlayback();
      const filePath = `${CachesDirectoryPath}/playback.${format}`;
      await writeFile(filePath, fromByteArray(bytes), 'base64');
      resolvePlayback = resolve;
      Sound.addPlaybackEndListener(finishPlayback);
      await Sound.startPlayer(filePath);
    }).catch(reject);
  });
}

export const nativeAudioPlayer: AudioPlayer = { play, stop: () => runSoundTask(stopPlayback) };
