import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Text } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { DirectionView } from '../../../../components/atoms/DirectionView';
import { Column, Row } from '../../../../components/atoms/Stack';
import { Touchable } from '../../../../components/atoms/Touchable';
import { getResultPassage } from '../../../../content/searchReference';
import { highlightMatches } from '../../../../domain/search/highlightMatches';
import type { SearchDocument } from '../../../../domain/search/types';
import { FONT_FAMILIES } from '../../../../theme/fonts';
import { SPACING } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/theme';
import { FigureFrame } from '../../components/FigureFrame';
import { EntryPicture } from './EntryPicture';

interface ResultRowProps {
  document: SearchDocument;
  setTitle: string;
  matchPattern: RegExp;
}

export function ResultRow({ document, setTitle, matchPattern }: ResultRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, set, title, citedRef } = document;

  function openDocument(): void {
    Keyboard.dismiss();
    if (citedRef === undefined) navigation.navigate('ReferenceEntry', { entryId: id });
    else navigation.navigate('ColregsRule', { citedRef });
  }

  function renderHighlights(text: string): ReactNode {
    return highlightMatches(text, matchPattern).map((segment, index) => (
      <Text key={index} style={segment.isMatch && styles.match}>
        {segment.text}
      </Text>
    ));
  }

  return (
    <Touchable onPress={openDocument}>
      <DirectionView direction="ltr" style={styles.row}>
        <Row gap="md">
          <Column isFlexible style={styles.heading}>
            <AppText variant="overline" color="textSecondary">
              {setTitle}
            </AppText>
            <AppText variant="button" isEnglish>
              {renderHighlights(title)}
            </AppText>
          </Column>
          {set !== 'colregs' && (
            <FigureFrame isThumbnail>
              <EntryPicture set={set} entryId={id} />
            </FigureFrame>
          )}
        </Row>
        <AppText variant="chip" weight="regular" color="textSecondary" isEnglish>
          {renderHighlights(getResultPassage(document, matchPattern))}
        </AppText>
      </DirectionView>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
  heading: { gap: 2 },
  match: { color: colors.accentText, fontFamily: FONT_FAMILIES.bold },
}));
