import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Icon } from '../../../../components/atoms/Icon';
import { IconTile } from '../../../../components/atoms/IconTile';
import { Column, Row } from '../../../../components/atoms/Stack';
import { Touchable } from '../../../../components/atoms/Touchable';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { getItemBand, type OralGrade, type ReportItem } from '../../../../domain/oral/report';
import { useFormatters } from '../../../../i18n/useFormatters';
import { SPACING } from '../../../../theme/metrics';
import { GRADE_STYLES } from '../../gradeStyles';
import { getModuleLabel } from '../../syllabusLookup';
import { ScoreBadge } from './ScoreBadge';

const BAND_ICONS: Record<OralGrade, LucideIcon> = { not_yet: X, borderline: Minus, ready: Check };

function IndexRow({ item, onPress }: { item: ReportItem; onPress: () => void }): ReactElement {
  const { formatNumber } = useFormatters();
  const band = getItemBand(item);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile
        icon={band ? BAND_ICONS[band] : CircleDashed}
        tone={band ? GRADE_STYLES[band].tone : 'neutral'}
        size={32}
      />
      <Column isFlexible>
        <Row isWrapping style={styles.labels}>
          <AppText variant="caption" color="textSecondary" style={styles.questionLabel}>
            {formatNumber(item.questionNumber)} · {getModuleLabel(item.moduleId)}
          </AppText>
          <ScoreBadge item={item} />
        </Row>
        <AppText variant="label" isEnglish>
          {item.title}
        </AppText>
      </Column>
      <Icon icon={ChevronRight} size={18} color="textSecondary" isDirectional />
    </Touchable>
  );
}

interface QuestionIndexProps {
  items: ReportItem[];
  onSelect: (questionNumber: number) => void;
}

/** One row for each question, with its score and the best grade that it allows. */
export function QuestionIndex({ items, onSelect }: QuestionIndexProps): ReactElement {
  return (
    <ListPanel>
      {items.map((item) => (
        <IndexRow
          key={item.questionNumber}
          item={item}
          onPress={() => onSelect(item.questionNumber)}
        />
      ))}
    </ListPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  labels: { justifyContent: 'space-between' },
  questionLabel: { flexShrink: 1 },
});
