import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { roundScore } from '../../domain/readiness/roundScore';
import { FontScaleContext } from '../../theme/theme';
import { AppText } from '../atoms/AppText';
import { ProgressRing } from '../atoms/ProgressRing';

const LARGE_SIZE = 104;
const SMALL_SIZE = 76;

interface ReadinessRingProps {
  score: number;
  isLarge?: boolean;
}

export function ReadinessRing({ score, isLarge = false }: ReadinessRingProps): ReactElement {
  const { t } = useTranslation();
  const roundedScore = roundScore(score);
  return (
    <ProgressRing
      percent={score}
      size={isLarge ? LARGE_SIZE : SMALL_SIZE}
      label={t('readiness.ringLabel', { score: roundedScore })}
    >
      <AppText variant={isLarge ? 'title' : 'numeral'} maxFontSizeMultiplier={1}>
        {roundedScore}
      </AppText>
      {isLarge && (
        <FontScaleContext value={1}>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1}
            style={{ marginTop: -4 }}
          >
            {t('readiness.ringCaption')}
          </AppText>
        </FontScaleContext>
      )}
    </ProgressRing>
  );
}
