import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPanel } from '../../../../components/molecules/ListPanel';
import { Notice } from '../../../../components/molecules/Notice';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import { ExamDateSheet } from '../../../../components/organisms/ExamDateSheet';
import { parseTimeOfDay } from '../../../../domain/settings/reminderTime';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useServices } from '../../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { updateSettings } from '../../../../store/settings/slice';
import { useFormatTimeOfDay } from '../hooks/useFormatTimeOfDay';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { ReminderSheet } from './ReminderSheet';
import { SettingsRow } from './SettingsRow';

export function StudySection(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatTimeOfDay = useFormatTimeOfDay();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { reminders } = useServices();
  const { examDate, reminderTime } = useAppSelector((state) => state.settings);
  const { isDenied, requestPermission } = useNotificationPermission();
  const [openSheet, setOpenSheet] = useState<'examDate' | 'reminder' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  // The time is kept after a refusal, so that granting the permission later starts the reminder.
  async function saveReminderTime(nextTime: string | null): Promise<void> {
    closeSheet();
    if (nextTime !== null) await requestPermission();
    dispatch(updateSettings({ reminderTime: nextTime }));
  }

  return (
    <>
      <SectionTitle>{t('settings.study')}</SectionTitle>
      {reminderTime !== null && isDenied && (
        <Notice
          icon={BellOff}
          tone="warning"
          message={t('reminder.deniedMessage')}
          action={{
            label: t('reminder.openSettings'),
            onPress: () => void reminders.openSystemSettings(),
          }}
        />
      )}
      <ListPanel>
        <SettingsRow
          icon={Bell}
          tone="warning"
          title={t('reminder.title')}
          subtitle={
            reminderTime === null
              ? t('reminder.off')
              : formatTimeOfDay(parseTimeOfDay(reminderTime))
          }
          onPress={() => setOpenSheet('reminder')}
        />
        <SettingsRow
          icon={CalendarDays}
          tone="info"
          title={t('examDate.title')}
          subtitle={
            examDate === null ? t('examDate.notSet') : formatDate(parseISO(examDate), 'date')
          }
          onPress={() => setOpenSheet('examDate')}
        />
        <SettingsRow
          icon={Mic}
          tone="violet"
          title={t('settings.oralHistory')}
          onPress={() => navigation.navigate('OralHistory')}
        />
      </ListPanel>
      {openSheet === 'examDate' && <ExamDateSheet onClose={closeSheet} />}
      {openSheet === 'reminder' && (
        <ReminderSheet reminderTime={reminderTime} onSave={saveReminderTime} onClose={closeSheet} />
      )}
    </>
  );
}
