import type { ReactElement } from 'react';
import { SectionList, View } from 'react-native';
import { PanelCell } from '../../../../components/molecules/PanelCell';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import { useSearchScrollProps } from '../../../../components/organisms/SearchScreen';
import type { GlossaryEntry } from '../../../../domain/glossary/types';
import { SPACING } from '../../../../theme/metrics';
import { GlossaryRow } from './GlossaryRow';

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
  isGroupedByInitial: boolean;
}

export function GlossaryList({ entries, isGroupedByInitial }: GlossaryListProps): ReactElement {
  return (
    <SectionList<GlossaryEntry, GlossarySection>
      {...useSearchScrollProps()}
      sections={isGroupedByInitial ? groupByInitial(entries) : [{ data: entries }]}
      keyExtractor={(entry) => entry.id}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section: { initial } }) =>
        initial === undefined ? null : (
          <View style={{ padding: SPACING.sm }}>
            <SectionTitle>{initial}</SectionTitle>
          </View>
        )
      }
      renderItem={({ item, index, section }) => (
        <PanelCell index={index} cellCount={section.data.length}>
          <GlossaryRow entry={item} />
        </PanelCell>
      )}
    />
  );
}
