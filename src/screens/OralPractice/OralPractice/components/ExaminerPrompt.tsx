import Speech from 'lucide-react-native/icons/speech';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Column } from '../../../../components/atoms/Stack';
import { Hero } from '../../../../components/molecules/Hero';
import { Notice } from '../../../../components/molecules/Notice';
import { StudyText } from '../../../../components/molecules/StudyText';
import { useIsCompactLayout } from '../../../../theme/textScale';

interface ExaminerPromptProps {
  label: string;
  text: string;
  hint: string;
}

export function ExaminerPrompt({ label, text, hint }: ExaminerPromptProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  return (
    <>
      <Hero isFlexible>
        <AppText variant="overline" color="accentText">
          {label}
        </AppText>
        <Column style={styles.question}>
          <StudyText role="heading" variant={isCompact ? 'heading' : 'headline'} weight="semibold">
            {text}
          </StudyText>
        </Column>
      </Hero>
      <Notice icon={Speech} tone="neutral" title={t('practice.selfMarked')} message={hint} />
    </>
  );
}

const styles = StyleSheet.create({ question: { flexGrow: 1, justifyContent: 'center' } });
