import { buildSignalTimeline } from './buildSignalTimeline';
import { isAudible, synthesizeSignal } from './synthesizeSignal';

function getPeak(wav: Uint8Array, startSeconds: number, endSeconds: number) {
  const samples = new Int16Array(wav.buffer, 44).subarray(startSeconds * 8000, endSeconds * 8000);
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

it('writes a mono 16-bit WAV header for 8 kHz', () => {
  const wav = Buffer.from(synthesizeSignal(buildSignalTimeline(['short'], 1)));

  expect(wav.subarray(0, 44).toString('hex')).toBe(
    '52494646a43e000057415645666d74201000000001000100401f0000803e00000200100064617461803e0000',
  );
  expect(wav).toHaveLength(16044);
});

it('sounds each blast and is silent between them', () => {
  const wav = synthesizeSignal(buildSignalTimeline(['prolonged', 'short'], 1));

  expect(getPeak(wav, 4.5, 5)).toBeGreaterThan(15000);
  expect(getPeak(wav, 5, 6)).toBe(0);
  expect(getPeak(wav, 6, 7)).toBeGreaterThan(15000);
});

it('lets a single stroke of the bell die away', () => {
  const wav = synthesizeSignal(buildSignalTimeline(['stroke'], 1));

  expect(getPeak(wav, 0, 0.1)).toBeGreaterThan(15000);
  expect(getPeak(wav, 0.5, 0.6)).toBeLessThan(3000);
});

it('treats a light signal as inaudible', () => {
  expect(isAudible(buildSignalTimeline(['flash', 'flash'], 1))).toBe(false);
});
