/** An interval during which a light is lit or a sound is made. */
export interface Pulse<Kind extends string = string> {
  kind: Kind;
  startSeconds: number;
  durationSeconds: number;
}

export interface Timeline<Kind extends string = string> {
  durationSeconds: number;
  pulses: Pulse<Kind>[];
}

export interface PulseStep<Kind extends string> {
  kind: Kind;
  durationSeconds: number;
  gapSeconds: number;
}

/** Places `steps` one after another from time zero, to the nearest millisecond. */
export function schedulePulses<Kind extends string>(steps: PulseStep<Kind>[]): Pulse<Kind>[] {
  let elapsedSeconds = 0;
  return steps.map(({ kind, durationSeconds, gapSeconds }) => {
    const startSeconds = Math.round(elapsedSeconds * 1000) / 1000;
    elapsedSeconds += durationSeconds + gapSeconds;
    return { kind, startSeconds, durationSeconds };
  });
}

export function hasPulseAt(pulses: Pulse[], seconds: number): boolean {
  'worklet';
  return pulses.some(
    ({ startSeconds, durationSeconds }) =>
      seconds >= startSeconds && seconds < startSeconds + durationSeconds,
  );
}
