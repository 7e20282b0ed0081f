import type { Timeline } from '../timelines/timeline';
import { encodeWav } from './encodeWav';
import type { SignalElement } from './types';

export const SAMPLE_RATE = 8000;
const FADE_SECONDS = 0.03;

interface Voice {
  /** Each is [frequency in hertz, amplitude]. The amplitudes total less than 1. */
  partials: [number, number][];
  /** The time after which the waveform repeats. A bell or gong is struck again. */
  cycleSeconds: number;
  decayPerSecond: number;
}

const WHISTLE: Voice = {
  partials: [
    [250, 0.3],
    [500, 0.26],
    [750, 0.17],
    [1000, 0.1],
    [1250, 0.05],
  ],
  cycleSeconds: 1 / 250,
  decayPerSecond: 0,
};
const BELL_PARTIALS: Voice['partials'] = [
  [880, 0.3],
  [1056, 0.16],
  [1760, 0.26],
  [2640, 0.14],
];

const VOICES: Record<SignalElement, Voice | null> = {
  short: WHISTLE,
  prolonged: WHISTLE,
  stroke: { partials: BELL_PARTIALS, cycleSeconds: 0.6, decayPerSecond: 5 },
  bell: { partials: BELL_PARTIALS, cycleSeconds: 0.125, decayPerSecond: 9 },
  gong: {
    partials: [
      [196, 0.3],
      [312, 0.24],
      [468, 0.2],
      [716, 0.14],
    ],
    cycleSeconds: 0.25,
    decayPerSecond: 4,
  },
  flash: null,
};

function countSamples(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

function synthesizeCycle({ partials, cycleSeconds, decayPerSecond }: Voice): Float32Array {
  return Float32Array.from({ length: countSamples(cycleSeconds) }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const level = partials.reduce(
      (sum, [hertz, amplitude]) => sum + amplitude * Math.sin(2 * Math.PI * hertz * seconds),
      0,
    );
    return level * Math.exp(-decayPerSecond * seconds);
  });
}

export function isAudible(timeline: Timeline<SignalElement>): boolean {
  return timeline.pulses.some((pulse) => VOICES[pulse.kind] !== null);
}

/** Returns the bytes of a WAV file that sounds `timeline` at its true length. */
export function synthesizeSignal(timeline: Timeline<SignalElement>): Uint8Array {
  const samples = new Float32Array(countSamples(timeline.durationSeconds));
  const fadeCount = countSamples(FADE_SECONDS);
  for (const { kind, startSeconds, durationSeconds } of timeline.pulses) {
    const voice = VOICES[kind];
    if (!voice) continue;
    const cycle = synthesizeCycle(voice);
    const startIndex = countSamples(startSeconds);
    const sampleCount = countSamples(durationSeconds);
    const attackCount = voice.decayPerSecond === 0 ? fadeCount : 1;
    for (let index = 0; index < sampleCount; index += 1) {
      const gain = Math.min(1, index / attackCount, (sampleCount - index) / fadeCount);
      samples[startIndex + index] = gain * (cycle[index % cycle.length] ?? 0);
    }
  }
  return encodeWav(samples, SAMPLE_RATE);
}
