import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FONT_SCALES } from '../../domain/settings/settings';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settings/slice';
import { Panel } from '../atoms/Panel';
import { SegmentedControl } from '../molecules/SegmentedControl';
import { StudyText } from '../molecules/StudyText';
import { Sheet } from './Sheet';

/** The preview is study text, so it is English in every interface language. */
const PREVIEW_HEADING = 'Crossing situations';
const PREVIEW_TEXT = 'If she is on your starboard side and the bearing is steady, you give way.';

export function FontSizeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const dispatch = useAppDispatch();
  const fontScale = useAppSelector((state) => state.settings.fontScale);

  // The control is last, so that it stays under the thumb while the preview grows.
  return (
    <Sheet title={t('fontSize.title')} onClose={onClose}>
      <Panel>
        <StudyText variant="heading">{PREVIEW_HEADING}</StudyText>
        <StudyText variant="lesson">{PREVIEW_TEXT}</StudyText>
      </Panel>
      <SegmentedControl
        label={t('fontSize.title')}
        options={FONT_SCALES.map((value) => ({ value, label: formatPercent(value * 100) }))}
        value={fontScale}
        onChange={(value) => dispatch(updateSettings({ fontScale: value }))}
      />
    </Sheet>
  );
}
