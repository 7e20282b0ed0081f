import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../../components/organisms/ToastProvider';
import { isAudible, synthesizeSignal } from '../../../../domain/signals/synthesizeSignal';
import type { Signal } from '../../../../domain/signals/types';
import { useServices } from '../../../../services/ServicesContext';

interface SignalPlayback {
  isPlaying: boolean;
  togglePlayback: () => void;
}

/** Plays a signal once. A light signal runs on a timer. Unmounting stops playback. */
export function useSignalPlayback({ timeline }: Signal): SignalPlayback {
  const { t } = useTranslation();
  const { audioPlayer } = useServices();
  const showToast = useShowToast();
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    if (!isPlaying) return undefined;
    if (!isAudible(timeline)) {
      const timer = setTimeout(() => setIsPlaying(false), timeline.durationSeconds * 1000);
      return (): void => clearTimeout(timer);
    }

    let isCurrent = true;
    const reportFailure = (): void => showToast(t('referenceSets.sound.playFailed'));
    audioPlayer
      .play({ bytes: synthesizeSignal(timeline), format: 'wav' })
      .catch(reportFailure)
      .finally(() => {
        if (isCurrent) setIsPlaying(false);
      });
    return (): void => {
      isCurrent = false;
      audioPlayer.stop().catch(reportFailure);
    };
  }, [audioPlayer, isPlaying, showToast, t, timeline]);

  return { isPlaying, togglePlayback: () => setIsPlaying((wasPlaying) => !wasPlaying) };
}
