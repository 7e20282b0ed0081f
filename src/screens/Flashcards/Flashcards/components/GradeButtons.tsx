import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Row } from '../../../../components/atoms/Stack';
import { Touchable } from '../../../../components/atoms/Touchable';
import { applyGrade } from '../../../../domain/flashcards/applyGrade';
import {
  createCardProgress,
  type CardRef,
  type Grade,
} from '../../../../domain/flashcards/cardState';
import { countStudyDaysBetween } from '../../../../domain/time/studyDay';
import { selectCardProgress } from '../../../../store/cards/selectors';
import { selectNow } from '../../../../store/environment/selectors';
import { useAppSelector } from '../../../../store/hooks';
import { RADIUS, SPACING } from '../../../../theme/metrics';
import { FontScaleContext, useTheme } from '../../../../theme/theme';
import { GRADE_OPTIONS } from '../gradeOptions';

export const GRADE_BUTTON_HEIGHT = 62;

/** A label of more characters than this widens its button. */
const MAX_SHORT_LABEL_LENGTH = 6;

function getFlexWeight(label: string): number {
  return MAX_SHORT_LABEL_LENGTH + Math.max(MAX_SHORT_LABEL_LENGTH, label.length);
}

interface GradeButtonsProps {
  card: CardRef;
  isLocked: boolean;
  onGrade: (grade: Grade) => void;
}

export function GradeButtons({ card, isLocked, onGrade }: GradeButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const now = useAppSelector(selectNow);
  const progress = useAppSelector((state) => selectCardProgress(state, card));

  function describeReturn(grade: Grade): string {
    const next = applyGrade(progress ?? createCardProgress(card.cardId, now), grade, now);
    const dayCount = countStudyDaysBetween(now, new Date(next.dueAt));
    return next.isRelearning || dayCount < 1
      ? t('cards.returnsSoon')
      : t('cards.returnsInDays', { count: dayCount });
  }

  // Four labels share one row, so they keep the base size.
  return (
    <FontScaleContext value={1}>
      <Row align="stretch" style={styles.row}>
        {GRADE_OPTIONS.map(({ name, grade, tone }) => (
          <Touchable
            key={name}
            disabled={isLocked}
            onPress={() => onGrade(grade)}
            style={[
              styles.button,
              { flex: getFlexWeight(t(`cards.grade.${name}`)), backgroundColor: tones[tone].fill },
            ]}
          >
            <AppText variant="label" tone={tone} isCentered numberOfLines={1} adjustsFontSizeToFit>
              {t(`cards.grade.${name}`)}
            </AppText>
            <AppText variant="caption" tone={tone} isCentered>
              {describeReturn(grade)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </FontScaleContext>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  button: {
    minHeight: GRADE_BUTTON_HEIGHT,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
