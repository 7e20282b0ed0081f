import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/**
 * Returns the seconds elapsed in a timeline of `durationSeconds`, looping while `isRunning`.
 * The caller decides what reduced motion means, because the user may have asked for playback.
 */
export function useTimelineClock(durationSeconds: number, isRunning: boolean): SharedValue<number> {
  const seconds = useSharedValue(0);

  useEffect(() => {
    seconds.set(0);
    if (!isRunning) return undefined;
    const cycle = withTiming(durationSeconds, {
      duration: durationSeconds * 1000,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
    seconds.set(withRepeat(cycle, -1, false, undefined, ReduceMotion.Never));
    return (): void => cancelAnimation(seconds);
  }, [durationSeconds, isRunning, seconds]);

  return seconds;
}
