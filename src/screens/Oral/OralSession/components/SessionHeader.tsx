import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Row } from '../../../../components/atoms/Stack';
import { Touchable } from '../../../../components/atoms/Touchable';
import type { SittingTimer } from '../../../../domain/oral/sittingState';
import { formatDuration } from '../../../../domain/time/formatDuration';
import { useServices } from '../../../../services/ServicesContext';
import { GUTTER, RADIUS, SPACING, TOUCH_TARGET } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/theme';

const WARNING_THRESHOLD_MS = 120_000;

/** A tick re-renders only this component. */
function ElapsedTime({ timer: { startedAtMs, limitMs } }: { timer: SittingTimer }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useServices();
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    const interval = setInterval(() => {
      const wholeSecondsMs = Math.round((clock.now().getTime() - startedAtMs) / 1000) * 1000;
      setElapsedMs((previousMs) => Math.min(limitMs, Math.max(previousMs, wholeSecondsMs)));
    }, 1000);
    return () => clearInterval(interval);
  }, [clock, startedAtMs, limitMs]);

  return (
    <View role="timer" style={styles.timer}>
      <AppText
        variant="chip"
        tone={limitMs - elapsedMs <= WARNING_THRESHOLD_MS ? 'warning' : undefined}
        style={styles.digits}
      >
        {t('oral.session.elapsed', {
          elapsed: formatDuration(elapsedMs),
          limit: formatDuration(limitMs),
        })}
      </AppText>
    </View>
  );
}

interface SessionHeaderProps {
  timer: SittingTimer | null;
  onEnd: () => void;
}

export function SessionHeader({ timer, onEnd }: SessionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.header}>
      {timer && <ElapsedTime timer={timer} />}
      <Touchable onPress={onEnd} style={styles.endButton}>
        <AppText variant="label" tone="error">
          {t('oral.session.end')}
        </AppText>
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  header: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  timer: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  digits: { fontVariant: ['tabular-nums'] },
  endButton: {
    marginStart: 'auto',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg + 2,
    borderRadius: RADIUS.pill,
    backgroundColor: tones.error.fill,
  },
}));
