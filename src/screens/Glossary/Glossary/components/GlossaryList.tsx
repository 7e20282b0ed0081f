import type { ReactElement } from 'react';
import { SectionList, View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Divider } from '../../../../components/atoms/Divider';
import { Column, Row } from '../../../../components/atoms/Stack';
import { PanelCell } from '../../../../components/molecules/PanelCell';
import { useSearchScrollProps } from '../../../../components/organisms/SearchScreen';
import type { GlossaryEntry } from '../../../../domain/glossary/types';
import { SPACING } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/theme';
import { GlossaryRow } from './GlossaryRow';

/** In screen heights. Each batch of off-screen rows interrupts the deferred render of a search. */
const RENDER_WINDOW_SIZE = 5;

interface GlossarySection {
  initial?: string;
  data: GlossaryEntry[];
}

function groupByInitial(entries: GlossaryEntry[]): GlossarySection[] {
  const initials = new Set(entries.map(({ term }) => term.charAt(0)));
  return [...initials].map((initial) => ({
    initial,
    data: entries.filter(({ term }) => term.startsWith(initial)),
  }));
}

interface GlossaryListProps {
  entries: GlossaryEntry[];
  matchPattern: RegExp;
  isGroupedByInitial: boolean;
}

export function GlossaryList({
  entries,
  matchPattern,
  isGroupedByInitial,
}: GlossaryListProps): ReactElement {
  const styles = useStyles();
  return (
    <SectionList<GlossaryEntry, GlossarySection>
      {...useSearchScrollProps()}
      sections={isGroupedByInitial ? groupByInitial(entries) : [{ data: entries }]}
      windowSize={RENDER_WINDOW_SIZE}
      keyExtractor={(entry) => entry.id}
      stickySectionHeadersEnabled={isGroupedByInitial}
      renderSectionHeader={({ section: { initial } }) =>
        initial === undefined ? null : (
          <Row gap="md" style={styles.sectionHeader}>
            <AppText role="heading" variant="numeral" color="accentText" isEnglish>
              {initial}
            </AppText>
            <Column isFlexible>
              <Divider />
            </Column>
          </Row>
        )
      }
      renderSectionFooter={() => <View style={styles.sectionFooter} />}
      renderItem={({ item, index, section }) => (
        <PanelCell index={index} cellCount={section.data.length}>
          <GlossaryRow entry={item} matchPattern={matchPattern} />
        </PanelCell>
      )}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sectionHeader: { padding: SPACING.xs, backgroundColor: colors.background },
  sectionFooter: { height: SPACING.md },
}));
