import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { SignalFigure } from '../../../../components/figures/Signal';
import { CitationChips } from '../../../../components/molecules/CitationChips';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import type { Signal } from '../../../../domain/signals/types';
import { FactRow } from '../../components/FactRow';
import { FigureFrame } from '../../components/FigureFrame';
import { useSignalPlayback } from '../hooks/useSignalPlayback';
import { EntryHeading } from './EntryHeading';

export function SignalDetail({ item: signal }: { item: Signal }): ReactElement {
  const { t } = useTranslation();
  const { isPlaying, togglePlayback } = useSignalPlayback(signal);
  return (
    <>
      {signal.timeline.pulses.length > 0 && (
        <>
          <FigureFrame>
            <SignalFigure signal={signal} isPlaying={isPlaying} />
          </FigureFrame>
          <Button
            icon={isPlaying ? Square : Play}
            label={t(isPlaying ? 'referenceSets.sound.stop' : 'referenceSets.sound.play')}
            onPress={togglePlayback}
          />
        </>
      )}
      <EntryHeading overline={signal.category} title={signal.pattern} lead={signal.summary} />
      <ListPanel>
        <FactRow label={t('referenceSets.meaning')}>{signal.meaning}</FactRow>
        {signal.maxIntervalSeconds !== undefined && (
          <FactRow label={t('referenceSets.sound.longestInterval')}>
            <AppText>{t('common.minutes', { minutes: signal.maxIntervalSeconds / 60 })}</AppText>
          </FactRow>
        )}
      </ListPanel>
      <CitationChips citation={signal.citation} />
    </>
  );
}
