import type { AudioPlayer } from '../../src/services/audio/AudioPlayer';

let currentAudio: HTMLAudioElement | null = null;

export const browserAudioPlayer: AudioPlayer = {
  async play({ bytes, format }) {
    currentAudio?.pause();
    const url = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: `audio/${format}` }));
    const audio = new Audio(url);
    currentAudio = audio;
    // The element also pauses when it reaches the end.
    const playbackEnd = new Promise((resolve) => audio.addEventListener('pause', resolve));
    await audio.play();
    await playbackEnd;
    URL.revokeObjectURL(url);
  },
  stop: () => Promise.resolve(currentAudio?.pause()),
};
