import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DirectionView } from '../../../components/atoms/DirectionView';
import type { LevelSource } from '../../../services/audio/SpeechCapture';
import { useTheme } from '../../../theme/theme';

const BAR_COUNT = 36;
const BAR_WIDTH = 4;
const FLOOR_DB = -55;
const CEILING_DB = -8;
const SILENT_BARS: number[] = Array.from({ length: BAR_COUNT }, () => 0);

function toBarFraction(levelDb: number): number {
  return Math.min(1, Math.max(0, (levelDb - FLOOR_DB) / (CEILING_DB - FLOOR_DB)));
}

interface WaveformProps {
  /** Null draws a flat, grey line. */
  subscribeToLevels: LevelSource | null;
  height: number;
}

/** The last few seconds of microphone levels. A reading re-renders only this component. */
export function Waveform({ subscribeToLevels, height }: WaveformProps): ReactElement {
  const { colors } = useTheme();
  const [fractions, setFractions] = useState(SILENT_BARS);

  useEffect(() => {
    const unsubscribe = subscribeToLevels?.((levelDb) =>
      setFractions((previous) => [...previous.slice(1), toBarFraction(levelDb)]),
    );
    return () => {
      unsubscribe?.();
      setFractions(SILENT_BARS);
    };
  }, [subscribeToLevels]);

  return (
    <DirectionView aria-hidden direction="ltr" style={[styles.bars, { height }]}>
      {fractions.map((fraction, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: BAR_WIDTH + fraction * (height - BAR_WIDTH),
              opacity: 0.3 + (0.7 * index) / BAR_COUNT,
              backgroundColor: subscribeToLevels ? colors.accent : colors.outline,
            },
          ]}
        />
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  bars: {
    width: '100%',
    maxWidth: 310,
    gap: 2,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { flex: 1, maxWidth: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
