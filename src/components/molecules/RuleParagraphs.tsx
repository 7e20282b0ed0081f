import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColregsParagraph } from '../../content/colregs';
import { isWithinCitation } from '../../domain/citations/citations';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../atoms/AppText';
import { DirectionView } from '../atoms/DirectionView';
import { Column, Row } from '../atoms/Stack';
import { StudyText } from './StudyText';

const BULLET = '• ';

/** A list item hangs from its bullet. */
function ParagraphLine({ line }: { line: string }): ReactElement {
  return (
    <Row align="flex-start">
      {line.startsWith(BULLET) && (
        <AppText aria-hidden variant="lesson" color="textSecondary" isEnglish>
          •
        </AppText>
      )}
      <Column isFlexible>
        <StudyText variant="lesson" moduleId="colregs">
          {line.replace(BULLET, '')}
        </StudyText>
      </Column>
    </Row>
  );
}

interface RuleParagraphsProps {
  paragraphs: ColregsParagraph[];
  highlightedRef?: string;
}

/** COLREGs paragraphs, indented by depth, with their cross-references linked. */
export function RuleParagraphs({ paragraphs, highlightedRef }: RuleParagraphsProps): ReactElement {
  const styles = useStyles();
  return (
    <DirectionView direction="ltr" style={styles.list}>
      {paragraphs.map(({ ref, label, depth, heading, text }) => {
        const isHighlighted = highlightedRef !== undefined && isWithinCitation(ref, highlightedRef);
        return (
          <View key={ref} style={[styles.paragraph, isHighlighted && styles.highlighted]}>
            {heading !== undefined && (
              <StudyText role="heading" variant="heading">
                {heading}
              </StudyText>
            )}
            <Row align="flex-start" style={{ paddingStart: depth * SPACING.lg }}>
              {label !== '' && (
                <AppText
                  variant="lesson"
                  weight="bold"
                  color="textSecondary"
                  isEnglish
                  style={styles.label}
                >
                  {label}
                </AppText>
              )}
              <Column isFlexible gap="xs">
                {text.split('\n').map((line) => (
                  <ParagraphLine key={line} line={line} />
                ))}
              </Column>
            </Row>
          </View>
        );
      })}
    </DirectionView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: SPACING.xs, marginHorizontal: -SPACING.sm },
  paragraph: { gap: SPACING.xs, padding: SPACING.sm, borderRadius: RADIUS.small },
  highlighted: { backgroundColor: colors.accentSoft },
  label: { minWidth: 26 },
}));
