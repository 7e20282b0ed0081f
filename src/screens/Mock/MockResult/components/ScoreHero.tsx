import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { ProgressRing } from '../../../../components/atoms/ProgressRing';
import { Column, Row } from '../../../../components/atoms/Stack';
import { Hero } from '../../../../components/molecules/Hero';
import { AddMissedButton } from '../../../../components/organisms/AddMissedButton';
import { PASS_PERCENT, type MockAttempt } from '../../../../domain/mockExams/mockAttempt';
import { roundScore } from '../../../../domain/readiness/roundScore';
import { useUnlockedCards } from '../../../../hooks/useUnlockedCards';
import { useFormatters } from '../../../../i18n/useFormatters';
import { BRAND_COLORS } from '../../../../theme/colors';

export function ScoreHero({
  attempt: { items, scorePct, durationSec },
}: {
  attempt: MockAttempt;
}): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const isPass = scorePct >= PASS_PERCENT;
  const scoreText = formatPercent(roundScore(scorePct));
  const missedCards = useUnlockedCards(
    items
      .filter((item) => !item.correct)
      .map(({ question: { moduleId, cardId } }) => ({ moduleId, cardId })),
  );

  return (
    <Hero>
      <Row gap="lg">
        <ProgressRing
          percent={scorePct}
          size={104}
          label={scoreText}
          color={isPass ? BRAND_COLORS.lime : BRAND_COLORS.coral}
        >
          <AppText variant="numeral" maxFontSizeMultiplier={1}>
            {scoreText}
          </AppText>
        </ProgressRing>
        <Column gap="xs" isFlexible>
          <AppText role="heading" variant="numeral">
            {t(isPass ? 'mock.pass' : 'mock.notYet')}
          </AppText>
          <AppText variant="chip" weight="regular" color="textSecondary">
            {t('mock.scoreSummary', {
              correct: items.length - missedCards.length,
              total: items.length,
              minutes: Math.max(1, Math.round(durationSec / 60)),
            })}
          </AppText>
          <AppText variant="chip" weight="regular" color="textSecondary">
            {t('mock.passLine', { percent: formatPercent(PASS_PERCENT) })}
          </AppText>
        </Column>
      </Row>
      {missedCards.length > 0 && <AddMissedButton cards={missedCards} />}
    </Hero>
  );
}
