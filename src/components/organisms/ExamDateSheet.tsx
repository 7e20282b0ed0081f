import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settings/slice';
import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { Row } from '../atoms/Stack';
import { ExamCalendar } from './ExamCalendar';
import { Sheet } from './Sheet';

/** The sheet grows upwards, so a constant height keeps the month arrows in one position. */
const SIX_WEEK_CALENDAR_HEIGHT = 340;

export function ExamDateSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasExamDate = useAppSelector((state) => state.settings.examDate !== null);

  function clearExamDate(): void {
    dispatch(updateSettings({ examDate: null }));
    onClose();
  }

  return (
    <Sheet title={t('examDate.title')} onClose={onClose}>
      <AppText color="textSecondary">{t('examDate.hint')}</AppText>
      <View style={{ minHeight: SIX_WEEK_CALENDAR_HEIGHT }}>
        <ExamCalendar />
      </View>
      <Row align="stretch">
        {hasExamDate && (
          <Button
            label={t('examDate.clear')}
            variant="subtle"
            onPress={clearExamDate}
            style={{ flex: 1 }}
          />
        )}
        <Button label={t('common.done')} onPress={onClose} style={{ flex: 1 }} />
      </Row>
    </Sheet>
  );
}
