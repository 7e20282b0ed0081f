import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Column } from '../../../../components/atoms/Stack';
import { ChoiceCard } from '../../../../components/molecules/ChoiceCard';
import { StudyText } from '../../../../components/molecules/StudyText';
import type { OralQuestion } from '../../../../domain/syllabus/types';

interface PointChecklistProps {
  question: OralQuestion;
  madeIds: string[];
  onChange: (madeIds: string[]) => void;
}

export function PointChecklist({ question, madeIds, onChange }: PointChecklistProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StudyText color="textSecondary">{question.questionText}</StudyText>
      <AppText role="heading" variant="headline">
        {t('practice.tickPoints')}
      </AppText>
      <Column gap="sm">
        {question.markingPoints.map(({ id, text, isCritical }) => {
          const isMade = madeIds.includes(id);
          return (
            <ChoiceCard
              key={id}
              role="checkbox"
              isSelected={isMade}
              onPress={() =>
                onChange(isMade ? madeIds.filter((madeId) => madeId !== id) : [...madeIds, id])
              }
            >
              <StudyText weight="semibold">{text}</StudyText>
              {isCritical && (
                <AppText variant="caption" tone="error">
                  {t('practice.critical')}
                </AppText>
              )}
            </ChoiceCard>
          );
        })}
      </Column>
    </>
  );
}
