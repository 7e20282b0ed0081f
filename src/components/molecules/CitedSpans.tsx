import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { segmentCitations } from '../../domain/citations/citations';
import { FONT_FAMILIES } from '../../theme/fonts';
import { createThemedStyles } from '../../theme/theme';
import { useOpenCitation } from '../organisms/CitationSheet/CitationContext';

interface CitedSpansProps {
  text: string;
  moduleId: string;
}

/** Renders `text` inside a parent text element, with each COLREGs citation as a link. */
export function CitedSpans({ text, moduleId }: CitedSpansProps): ReactElement {
  const styles = useStyles();
  const openCitation = useOpenCitation();
  return (
    <>
      {segmentCitations(text, moduleId).map(({ text: segmentText, paragraphRef }, index) =>
        paragraphRef === undefined ? (
          segmentText
        ) : (
          <Text
            key={index}
            role="link"
            style={styles.link}
            onPress={() => openCitation(paragraphRef)}
          >
            {segmentText}
          </Text>
        ),
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: { color: colors.link, fontFamily: FONT_FAMILIES.semibold },
}));
