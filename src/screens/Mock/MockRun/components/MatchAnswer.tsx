import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { DirectionView } from '../../../../components/atoms/DirectionView';
import { Row } from '../../../../components/atoms/Stack';
import { Touchable } from '../../../../components/atoms/Touchable';
import { setPair } from '../../../../domain/mockExams/pairAnswer';
import type { Question } from '../../../../domain/syllabus/types';
import { RADIUS, SPACING } from '../../../../theme/metrics';
import { useIsCompactLayout } from '../../../../theme/textScale';
import { createThemedStyles, FontScaleContext } from '../../../../theme/theme';

interface MatchCellProps {
  text: string;
  /** The text on the other side that this cell is paired with, and the number they share. */
  pairing: { partner: string; pairNumber: number } | null;
  isSelected?: boolean;
  onPress: () => void;
}

function MatchCell({ text, pairing, isSelected = false, onPress }: MatchCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <Touchable
      aria-label={pairing ? t('mock.pairedWith', { item: text, partner: pairing.partner }) : text}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.cell,
        isCompact ? styles.stackedCell : styles.inlineCell,
        pairing && styles.pairedCell,
        isSelected && styles.selectedCell,
      ]}
    >
      <View style={[styles.marker, pairing && styles.pairedMarker]}>
        <FontScaleContext value={1}>
          <AppText variant="chip" color="onInverse" maxFontSizeMultiplier={1}>
            {pairing?.pairNumber}
          </AppText>
        </FontScaleContext>
      </View>
      <AppText variant="chip" weight="semibold" isEnglish style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

interface MatchAnswerProps {
  question: Question;
  given: string[];
  onChange: (given: string[]) => void;
}

/** Tap to pair. The first unpaired item is selected unless the user selects another. */
export function MatchAnswer({
  question: { pairs, options },
  given,
  onChange,
}: MatchAnswerProps): ReactElement {
  const { t } = useTranslation();
  const [tappedIndex, setTappedIndex] = useState<number | null>(null);
  const selectedIndex = tappedIndex ?? pairs.findIndex((_, index) => !given[index]);

  function toggleOption(option: string): void {
    const pairedIndex = given.indexOf(option);
    const isUnpairing = selectedIndex === -1 || selectedIndex === pairedIndex;
    onChange(
      setPair(
        given,
        pairs.length,
        isUnpairing ? pairedIndex : selectedIndex,
        isUnpairing ? '' : option,
      ),
    );
    setTappedIndex(null);
  }

  function getPairing(leftIndex: number, partner: string | undefined): MatchCellProps['pairing'] {
    return partner ? { partner, pairNumber: leftIndex + 1 } : null;
  }

  return (
    <>
      <AppText variant="chip" weight="semibold" color="textSecondary">
        {t('mock.matchHint')}
      </AppText>
      <DirectionView direction="ltr" style={{ gap: SPACING.sm }}>
        {pairs.map(({ left }, index) => {
          const option = options[index] ?? '';
          const pairedIndex = given.indexOf(option);
          return (
            <Row key={left} align="stretch">
              <MatchCell
                text={left}
                pairing={getPairing(index, given[index])}
                isSelected={index === selectedIndex}
                onPress={() => setTappedIndex(index)}
              />
              <MatchCell
                text={option}
                pairing={getPairing(pairedIndex, pairs[pairedIndex]?.left)}
                onPress={() => toggleOption(option)}
              />
            </Row>
          );
        })}
      </DirectionView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    flex: 1,
    minHeight: 68,
    padding: SPACING.sm + 2,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inlineCell: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedCell: { gap: SPACING.xs },
  pairedCell: { borderColor: colors.inverse },
  selectedCell: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  pairedMarker: { backgroundColor: colors.inverse },
  text: { flexShrink: 1 },
}));
