import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { IconButton } from '../../../components/atoms/IconButton';
import { HeaderProgress } from '../../../components/molecules/HeaderProgress';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { ModuleGate } from '../../../components/organisms/ModuleGate';
import { Screen } from '../../../components/organisms/Screen';
import { getCard } from '../../../content/moduleContent';
import { getModule } from '../../../content/syllabus';
import type { RootScreenProps } from '../../../navigation/routes';
import { selectHasPaidAccess } from '../../../store/entitlement/selectors';
import { useAppSelector } from '../../../store/hooks';
import { FlipCard } from './components/FlipCard';
import { GRADE_BUTTON_HEIGHT, GradeButtons } from './components/GradeButtons';
import { SessionEnd } from './components/SessionEnd';
import { useReviewSession } from './hooks/useReviewSession';

function Review({ moduleId }: { moduleId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const review = useReviewSession(moduleId);
  const { queue, steps } = review.session;
  const [cardRef] = queue;
  const titleModuleId = cardRef?.moduleId ?? moduleId;

  const header = (
    <ScreenHeader
      exit="close"
      title={titleModuleId === undefined ? t('cards.title') : getModule(titleModuleId).shortTitle}
      isTitleEnglish={titleModuleId !== undefined}
      action={
        <IconButton
          icon={Undo2}
          label={t('cards.undo')}
          isDirectional
          isDisabled={steps.length === 0}
          onPress={review.undoGrade}
        />
      }
    />
  );
  if (!cardRef) return <SessionEnd header={header} moduleId={moduleId} review={review} />;

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          {header}
          <HeaderProgress
            progress={steps.length / (steps.length + queue.length)}
            label={t('cards.remaining', { count: queue.length })}
          />
        </>
      }
      footer={
        review.isFlipped ? (
          <GradeButtons
            card={cardRef}
            isLocked={review.isInputLocked}
            onGrade={review.submitGrade}
          />
        ) : (
          <Button
            variant="strong"
            label={t('cards.showAnswer')}
            isLocked={review.isInputLocked}
            style={{ minHeight: GRADE_BUTTON_HEIGHT }}
            onPress={review.flipCard}
          />
        )
      }
    >
      <FlipCard
        key={steps.length}
        card={getCard(cardRef.moduleId, cardRef.cardId)}
        isFlipped={review.isFlipped}
        isLocked={review.isInputLocked}
        onFlip={review.flipCard}
      />
    </Screen>
  );
}

export function FlashcardsScreen({ route }: RootScreenProps<'Flashcards'>): ReactElement {
  const { moduleId } = route.params;
  const hasPaidAccess = useAppSelector(selectHasPaidAccess);
  // A review of every unlocked module restarts when that set changes.
  const sessionKey = moduleId ?? String(hasPaidAccess);
  return (
    <ModuleGate moduleId={moduleId}>
      <Review key={sessionKey} moduleId={moduleId} />
    </ModuleGate>
  );
}
