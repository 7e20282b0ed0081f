import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../../components/atoms/Chip';
import { Row } from '../../../../components/atoms/Stack';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import { getItemBand, type OralGrade, type ReportItem } from '../../../../domain/oral/report';
import { useFormatters } from '../../../../i18n/useFormatters';
import { GRADE_STYLES } from '../../gradeStyles';
import { QuestionCard } from './QuestionCard';

const MIN_INDEXED_ITEM_COUNT = 3;
const BAND_ICONS: Record<OralGrade, LucideIcon> = { not_yet: X, borderline: Minus, ready: Check };

interface QuestionListProps {
  items: ReportItem[];
  scrollTo: (offsetY: number) => void;
}

/** Every question's card, below an index that shows how each went and scrolls to it. */
export function QuestionList({ items, scrollTo }: QuestionListProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const cardOffsets = useRef(new Map<number, number>());
  return (
    <>
      <SectionTitle>{t('oral.report.questions')}</SectionTitle>
      {items.length >= MIN_INDEXED_ITEM_COUNT && (
        <Row isWrapping>
          {items.map((item) => {
            const band = getItemBand(item);
            return (
              <Chip
                key={item.questionNumber}
                label={t('oral.report.questionShort', {
                  number: formatNumber(item.questionNumber),
                })}
                icon={band ? BAND_ICONS[band] : CircleDashed}
                tone={band ? GRADE_STYLES[band].tone : 'neutral'}
                onPress={() => scrollTo(cardOffsets.current.get(item.questionNumber) ?? 0)}
              />
            );
          })}
        </Row>
      )}
      {items.map((item) => (
        <View
          key={item.questionNumber}
          onLayout={({ nativeEvent }) =>
            cardOffsets.current.set(item.questionNumber, nativeEvent.layout.y)
          }
        >
          <QuestionCard item={item} />
        </View>
      ))}
    </>
  );
}
