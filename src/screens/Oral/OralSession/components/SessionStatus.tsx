import Pause from 'lucide-react-native/icons/pause';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Icon } from '../../../../components/atoms/Icon';
import { Column } from '../../../../components/atoms/Stack';
import type { AnswerProblem, SittingPhase } from '../../../../domain/oral/sittingState';
import type { LevelSource } from '../../../../services/audio/SpeechCapture';
import { RADIUS, SPACING } from '../../../../theme/metrics';
import { useTheme } from '../../../../theme/theme';
import { Waveform } from '../../components/Waveform';
import { useIsWindowShort } from '../hooks/useIsWindowShort';

const INDICATOR_HEIGHT = 68;
const COMPACT_INDICATOR_HEIGHT = 28;

const PROBLEM_KEYS = {
  not_heard: 'oral.session.problems.notHeard',
  transcription_failed: 'oral.session.problems.transcriptionFailed',
  answer_too_long: 'oral.session.problems.answerTooLong',
  microphone_failed: 'oral.microphone.failed',
} as const;

const PHASE_KEYS = {
  connecting: 'oral.session.status.connecting',
  asking: 'oral.session.status.asking',
  starting: 'oral.session.status.asking',
  listening: 'oral.session.status.listening',
  paused: 'oral.session.status.paused',
  marking: 'oral.session.status.marking',
  ending: 'oral.session.status.ending',
  ended: 'oral.session.status.ending',
} as const;

interface SessionStatusProps {
  phase: Exclude<SittingPhase, 'typing'>;
  problem: AnswerProblem | null;
  subscribeToLevels: LevelSource;
}

export function SessionStatus({
  phase,
  problem,
  subscribeToLevels,
}: SessionStatusProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isWindowShort = useIsWindowShort();
  const height = isWindowShort ? COMPACT_INDICATOR_HEIGHT : INDICATOR_HEIGHT;
  return (
    <Column
      gap={isWindowShort ? 'xs' : 'sm'}
      align="center"
      style={!isWindowShort && styles.status}
    >
      {phase === 'listening' ? (
        <Waveform subscribeToLevels={subscribeToLevels} height={height} />
      ) : (
        <View style={[styles.disc, { height, width: height, backgroundColor: colors.surface }]}>
          {phase === 'asking' || phase === 'paused' ? (
            <Icon
              icon={phase === 'asking' ? Volume2 : Pause}
              size={isWindowShort ? 16 : 24}
              color="accentText"
            />
          ) : (
            <ActivityIndicator color={colors.accent} />
          )}
        </View>
      )}
      <AppText
        aria-live="polite"
        variant="chip"
        weight="semibold"
        color="textSecondary"
        tone={problem ? 'warning' : undefined}
        isCentered
      >
        {t(problem ? PROBLEM_KEYS[problem] : PHASE_KEYS[phase])}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { paddingBottom: SPACING.sm },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
