import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settings/slice';
import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { Row } from '../atoms/Stack';
import { ExamCalendar } from './ExamCalendar';
import { Sheet } from './Sheet';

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
      <ExamCalendar />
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
