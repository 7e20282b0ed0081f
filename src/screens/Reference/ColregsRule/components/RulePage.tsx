import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Column } from '../../../../components/atoms/Stack';
import { Hero } from '../../../../components/molecules/Hero';
import { RuleParagraphs } from '../../../../components/molecules/RuleParagraphs';
import { ScreenHeader } from '../../../../components/molecules/ScreenHeader';
import { StudyText } from '../../../../components/molecules/StudyText';
import { Screen } from '../../../../components/organisms/Screen';
import { isWithinCitation } from '../../../../domain/citations/citations';
import { PART_TITLES, SECTION_TITLES } from '../../../../domain/colregs/titles';
import type { ColregsRule } from '../../../../domain/colregs/types';
import { SPACING } from '../../../../theme/metrics';

/** How much of the text above a cited paragraph stays in view. */
const SCROLL_MARGIN = 96;

interface RulePageProps {
  rule: ColregsRule;
  /** A paragraph to highlight and scroll to, or the Rule itself. */
  citedRef: string;
  footer: ReactNode;
}

export function RulePage({ rule, citedRef, footer }: RulePageProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const citedIndex = rule.paragraphs.findIndex(({ ref }) => isWithinCitation(ref, citedRef));

  function scrollToCitation({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - SCROLL_MARGIN, animated: false });
  }

  return (
    <Screen
      background="surface"
      scrollRef={scrollRef}
      header={<ScreenHeader title={rule.ref} isTitleEnglish />}
      footer={footer}
    >
      <Hero>
        <Column gap="sm">
          <StudyText variant="overline" color="accentText">
            {rule.section ? SECTION_TITLES[rule.section] : PART_TITLES[rule.part]}
          </StudyText>
          <StudyText role="heading" variant="headline">
            {rule.title}
          </StudyText>
          <StudyText color="textSecondary">{rule.summary}</StudyText>
        </Column>
      </Hero>
      {citedIndex > 0 && (
        <View style={{ marginBottom: -SPACING.sm }}>
          <RuleParagraphs paragraphs={rule.paragraphs.slice(0, citedIndex)} />
        </View>
      )}
      <View onLayout={citedIndex > 0 ? scrollToCitation : undefined}>
        <RuleParagraphs
          paragraphs={rule.paragraphs.slice(citedIndex)}
          highlightedRef={citedRef === rule.ref ? undefined : citedRef}
        />
      </View>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('citation.studyWording')}
      </AppText>
    </Screen>
  );
}
