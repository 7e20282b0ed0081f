import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import Sound from 'react-native-nitro-sound';
import type { AudioClip, AudioPlayer } from './AudioPlayer';

let resolvePlayback: (() => void) | null = null;

function finishPlayback(): void {
  Sound.removePlaybackEndListener();
  resolvePlayback?.();
  resolvePlayback = null;
}

async function stop(): Promise<void> {
  if (resolvePlayback === null) return;
  finishPlayback();
  await Sound.stopPlayer();
}

async function play({ bytes, format }: AudioClip): Promise<void> {
  await stop();
  const filePath = `${CachesDirectoryPath}/playback.${format}`;
  await writeFile(filePath, fromByteArray(bytes), 'base64');
  const playbackEnd = new Promise<void>((resolve) => {
    resolvePlayback = resolve;
  });
  Sound.addPlaybackEndListener(finishPlayback);
  await Sound.startPlayer(filePath);
  await playbackEnd;
}

export const nativeAudioPlayer: AudioPlayer = { play, stop };
