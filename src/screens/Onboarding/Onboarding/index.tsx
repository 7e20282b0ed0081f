import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { Column } from '../../../components/atoms/Stack';
import { NavyScreen } from '../../../components/organisms/NavyScreen';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { updateSettings } from '../../../store/settings/slice';
import { DisclaimerStep } from './components/DisclaimerStep';
import { ExamDateStep } from './components/ExamDateStep';
import { LanguagePicker } from './components/LanguagePicker';
import { StepHeader } from './components/StepHeader';
import { WelcomeStep } from './components/WelcomeStep';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasExamDate = useAppSelector((state) => state.settings.examDate !== null);
  const [stepIndex, setStepIndex] = useState(0);
  const isLocked = useDoubleTapGuard(stepIndex);

  useEffect(() => {
    if (stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  function showNextStep(): void {
    setStepIndex(stepIndex + 1);
  }

  function skipExamDate(): void {
    dispatch(updateSettings({ examDate: null }));
    showNextStep();
  }

  const skipButton = (
    <Button
      label={t('onboarding.skipDate')}
      variant={hasExamDate ? 'plain' : 'subtle'}
      isLocked={isLocked}
      onPress={skipExamDate}
    />
  );
  const steps = [
    {
      content: <WelcomeStep />,
      footer: (
        <Column gap="lg">
          <LanguagePicker />
          <Button label={t('common.continue')} onPress={showNextStep} />
        </Column>
      ),
    },
    {
      content: (
        <>
          <ExamDateStep />
          {hasExamDate && skipButton}
        </>
      ),
      footer: hasExamDate ? (
        <Button label={t('common.continue')} isLocked={isLocked} onPress={showNextStep} />
      ) : (
        skipButton
      ),
    },
    { content: <DisclaimerStep /> },
  ];

  // The key resets the scroll position for each step.
  return (
    <NavyScreen
      key={stepIndex}
      header={
        <StepHeader
          stepIndex={stepIndex}
          stepCount={steps.length}
          onBack={() => setStepIndex(stepIndex - 1)}
        />
      }
      footer={steps[stepIndex]?.footer}
    >
      {steps[stepIndex]?.content}
    </NavyScreen>
  );
}
