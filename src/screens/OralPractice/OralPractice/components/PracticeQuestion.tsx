import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Stack';
import { ZoomableFigure } from '../../../../components/molecules/ZoomableFigure';
import { Screen } from '../../../../components/organisms/Screen';
import {
  listFollowUpPoints,
  scoreSelfMarks,
  type SelfMarks,
} from '../../../../domain/oralPractice/selfMarking';
import type { OralQuestion } from '../../../../domain/syllabus/types';
import { useDoubleTapGuard } from '../../../../hooks/useDoubleTapGuard';
import { ExaminerPrompt } from './ExaminerPrompt';
import { PointChecklist } from './PointChecklist';
import { PracticeReview } from './PracticeReview';

interface PracticeQuestionProps {
  question: OralQuestion;
  header: ReactNode;
  onFinish: (score: number) => void;
}

/** One question: answer aloud, tick the points made, take the follow-ups, read the model answer. */
export function PracticeQuestion({
  question,
  header,
  onFinish,
}: PracticeQuestionProps): ReactElement {
  const { t } = useTranslation();
  const [stage, setStage] = useState<'answering' | 'ticking' | 'marked'>('answering');
  const [marks, setMarks] = useState<SelfMarks>({ madeIds: [], promptedIds: [] });
  const [followUpIndex, setFollowUpIndex] = useState(0);
  const followUpPoint = listFollowUpPoints(question, marks.madeIds)[followUpIndex];
  const stepKey = `${stage}-${followUpIndex}`;
  const isLocked = useDoubleTapGuard(stepKey);
  const screenProps = { header, scrollKey: stepKey };
  const figure = question.figure !== undefined && (
    <ZoomableFigure reference={question.figure} moduleId={question.moduleId} />
  );

  function markFollowUp(promptedIds: string[]): void {
    setMarks({ ...marks, promptedIds: [...marks.promptedIds, ...promptedIds] });
    setFollowUpIndex(followUpIndex + 1);
  }

  if (stage === 'answering') {
    return (
      <Screen
        {...screenProps}
        footer={
          <Button
            label={t('practice.reveal')}
            isLocked={isLocked}
            onPress={() => setStage('ticking')}
          />
        }
      >
        {figure}
        <ExaminerPrompt
          label={t('practice.examiner')}
          text={question.questionText}
          hint={t('practice.answerAloud')}
        />
      </Screen>
    );
  }
  if (stage === 'ticking') {
    return (
      <Screen
        {...screenProps}
        footer={
          <Button
            variant="strong"
            label={t('common.continue')}
            isLocked={isLocked}
            onPress={() => setStage('marked')}
          />
        }
      >
        <PointChecklist
          question={question}
          madeIds={marks.madeIds}
          onChange={(madeIds) => setMarks({ ...marks, madeIds })}
        />
      </Screen>
    );
  }
  if (followUpPoint) {
    return (
      <Screen
        {...screenProps}
        footer={
          <Row align="stretch">
            <Button
              variant="subtle"
              label={t('practice.stillMissed')}
              style={{ flex: 1 }}
              isLocked={isLocked}
              onPress={() => markFollowUp([])}
            />
            <Button
              label={t('practice.gotIt')}
              style={{ flex: 1 }}
              isLocked={isLocked}
              onPress={() => markFollowUp([followUpPoint.id])}
            />
          </Row>
        }
      >
        {figure}
        <ExaminerPrompt
          label={t('practice.followUp')}
          text={followUpPoint.followUpText}
          hint={t('practice.followUpHint')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      footer={
        <Button
          variant="strong"
          label={t('practice.nextQuestion')}
          isLocked={isLocked}
          onPress={() => onFinish(scoreSelfMarks(marks))}
        />
      }
    >
      <PracticeReview question={question} marks={marks} />
    </Screen>
  );
}
