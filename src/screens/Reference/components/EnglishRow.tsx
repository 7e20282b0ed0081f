import type { ComponentProps, ReactElement } from 'react';
import { DirectionView } from '../../../components/atoms/DirectionView';
import { ListRow } from '../../../components/molecules/ListRow';

/** A list row of reference text, which is English and left to right in every language. */
export function EnglishRow(props: ComponentProps<typeof ListRow>): ReactElement {
  return (
    <DirectionView direction="ltr">
      <ListRow {...props} isTitleEnglish isSubtitleEnglish />
    </DirectionView>
  );
}
