import Speech from 'lucide-react-native/icons/speech';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { Hero } from '../../../../components/molecules/Hero';
import { Notice } from '../../../../components/molecules/Notice';
import { StudyText } from '../../../../components/molecules/StudyText';

interface ExaminerPromptProps {
  label: string;
  text: string;
  hint: string;
}

export function ExaminerPrompt({ label, text, hint }: ExaminerPromptProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Hero>
        <AppText variant="overline" color="accentText">
          {label}
        </AppText>
        <StudyText role="heading" variant="headline" weight="semibold">
          {text}
        </StudyText>
      </Hero>
      <Notice icon={Speech} tone="neutral" title={t('practice.selfMarked')} message={hint} />
    </>
  );
}
