import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { DirectionView } from '../../../../components/atoms/DirectionView';
import { Column, Row } from '../../../../components/atoms/Stack';
import { Touchable } from '../../../../components/atoms/Touchable';
import { HighlightedSpans } from '../../../../components/molecules/HighlightedSpans';
import { getResultPassage } from '../../../../content/searchReference';
import type { SearchDocument } from '../../../../domain/search/types';
import { SPACING } from '../../../../theme/metrics';
import { FigureFrame } from '../../components/FigureFrame';
import { EntryPicture } from './EntryPicture';

interface ResultRowProps {
  document: SearchDocument;
  setTitle: string;
  matchPattern: RegExp;
}

export function ResultRow({ document, setTitle, matchPattern }: ResultRowProps): ReactElement {
  const navigation = useNavigation();
  const { id, set, title, citedRef } = document;

  function openDocument(): void {
    Keyboard.dismiss();
    if (citedRef === undefined) navigation.navigate('ReferenceEntry', { entryId: id });
    else navigation.navigate('ColregsRule', { citedRef });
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
              <HighlightedSpans text={title} pattern={matchPattern} isEnglish />
            </AppText>
          </Column>
          {set !== 'colregs' && (
            <FigureFrame isThumbnail>
              <EntryPicture set={set} entryId={id} />
            </FigureFrame>
          )}
        </Row>
        <AppText variant="chip" weight="regular" color="textSecondary" isEnglish>
          <HighlightedSpans
            text={getResultPassage(document, matchPattern)}
            pattern={matchPattern}
            isEnglish
          />
        </AppText>
      </DirectionView>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
  heading: { gap: 2 },
});
