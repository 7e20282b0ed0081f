import { useEffect, useState } from 'react';

export const DOUBLE_TAP_GUARD_MS = 300;

/**
 * Returns true for `DOUBLE_TAP_GUARD_MS` after mounting and after `stepKey` changes. Lock a step's
 * buttons with it, so that the second tap of a double tap on the previous step does nothing.
 */
export function useDoubleTapGuard(stepKey: string | number = 0): boolean {
  const [unlockedStepKey, setUnlockedStepKey] = useState<string | number | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setUnlockedStepKey(stepKey), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [stepKey]);

  return unlockedStepKey !== stepKey;
}
