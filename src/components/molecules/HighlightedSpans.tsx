import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { highlightMatches } from '../../domain/search/highlightMatches';
import { FONT_FAMILIES } from '../../theme/fonts';
import { createThemedStyles } from '../../theme/theme';

interface HighlightedSpansProps {
  text: string;
  /** Has one capture group, around the whole match. */
  pattern: RegExp;
  /** Also sets matches in the bold brand font, which has Latin letters only. */
  isEnglish?: boolean;
}

/** The children of an `AppText`, with each match of `pattern` in the accent colour. */
export function HighlightedSpans({
  text,
  pattern,
  isEnglish = false,
}: HighlightedSpansProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {highlightMatches(text, pattern).map((segment, index) => (
        <Text key={index} style={segment.isMatch && [styles.match, isEnglish && styles.bold]}>
          {segment.text}
        </Text>
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { color: colors.accentText },
  bold: { fontFamily: FONT_FAMILIES.bold },
}));
