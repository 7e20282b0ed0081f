import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from '../atoms/AppText';
import { DirectionView } from '../atoms/DirectionView';
import { CitedSpans } from './CitedSpans';

interface StudyTextProps extends Omit<AppTextProps, 'children' | 'isEnglish'> {
  children: string;
  /** Links the COLREGs citations. Leave it out where a link would give an answer away. */
  moduleId?: string;
}

/** A paragraph of English study text, left to right in every interface language. */
export function StudyText({ children, moduleId, ...textProps }: StudyTextProps): ReactElement {
  return (
    <DirectionView direction="ltr">
      <AppText {...textProps} isEnglish>
        {moduleId === undefined ? children : <CitedSpans text={children} moduleId={moduleId} />}
      </AppText>
    </DirectionView>
  );
}
