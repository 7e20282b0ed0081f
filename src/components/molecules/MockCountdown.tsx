import type { ReactElement } from 'react';
import { formatDuration } from '../../domain/time/formatDuration';
import { useAppSelector } from '../../store/hooks';
import { AppText } from '../atoms/AppText';

const WARNING_THRESHOLD_MS = 60_000;

/** The running paper's remaining time. It subscribes itself, so a tick re-renders nothing else. */
export function MockCountdown(): ReactElement {
  const remainingMs = useAppSelector((state) => state.mocks.timer?.remainingMs ?? 0);
  return (
    <AppText
      role="timer"
      variant="button"
      tone={remainingMs <= WARNING_THRESHOLD_MS ? 'error' : undefined}
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {formatDuration(remainingMs)}
    </AppText>
  );
}
