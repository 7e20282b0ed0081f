import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { NumberCell } from '../../../../components/molecules/NumberCell';
import { SegmentedControl } from '../../../../components/molecules/SegmentedControl';
import { Sheet } from '../../../../components/organisms/Sheet';
import {
  padTimePart,
  parseTimeOfDay,
  serializeTimeOfDay,
} from '../../../../domain/settings/reminderTime';
import { useFormatTimeOfDay } from '../hooks/useFormatTimeOfDay';

const DEFAULT_TIME = '19:00';
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = [0, 15, 30, 45];

interface ReminderSheetProps {
  reminderTime: string | null;
  /** Null turns the reminder off. */
  onSave: (reminderTime: string | null) => void;
  onClose: () => void;
}

export function ReminderSheet({ reminderTime, onSave, onClose }: ReminderSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatTimeOfDay = useFormatTimeOfDay();
  const [time, setTime] = useState(parseTimeOfDay(reminderTime ?? DEFAULT_TIME));

  return (
    <Sheet title={t('reminder.title')} onClose={onClose}>
      <AppText color="textSecondary">{t('reminder.hint')}</AppText>
      <View role="radiogroup" aria-label={t('reminder.hour')} style={styles.hours}>
        {HOURS.map((hour) => (
          <View key={hour} style={styles.hour}>
            <NumberCell
              text={padTimePart(hour)}
              label={formatTimeOfDay({ hour, minute: 0 })}
              isSelected={hour === time.hour}
              onPress={() => setTime({ ...time, hour })}
            />
          </View>
        ))}
      </View>
      <SegmentedControl
        label={t('reminder.minute')}
        options={MINUTES.map((minute) => ({
          value: minute,
          label: serializeTimeOfDay({ ...time, minute }),
        }))}
        value={time.minute}
        onChange={(minute) => setTime({ ...time, minute })}
      />
      <Button
        label={t('reminder.save', { time: formatTimeOfDay(time) })}
        onPress={() => onSave(serializeTimeOfDay(time))}
      />
      {reminderTime !== null && (
        <Button label={t('reminder.turnOff')} variant="plain" onPress={() => onSave(null)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hours: { flexDirection: 'row', flexWrap: 'wrap' },
  hour: { width: '16.66%' },
});
