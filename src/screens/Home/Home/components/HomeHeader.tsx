import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/atoms/AppText';
import { BrandMark } from '../../../../components/atoms/BrandMark';
import { Chip } from '../../../../components/atoms/Chip';
import { Row } from '../../../../components/atoms/Stack';
import { ExamDateSheet } from '../../../../components/organisms/ExamDateSheet';
import { describeCountdown } from '../../../../i18n/describeCountdown';
import { selectNow } from '../../../../store/environment/selectors';
import { useAppSelector } from '../../../../store/hooks';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const examDate = useAppSelector((state) => state.settings.examDate);
  const now = useAppSelector(selectNow);
  const [isPickingDate, setIsPickingDate] = useState(false);

  return (
    <Row isWrapping style={{ justifyContent: 'space-between' }}>
      <Row>
        <BrandMark size={38} />
        <AppText role="heading" variant="numeral" isEnglish>
          Masthead
        </AppText>
      </Row>
      <Chip
        icon={Calendar}
        label={describeCountdown(t, examDate, now)}
        onPress={() => setIsPickingDate(true)}
      />
      {isPickingDate && <ExamDateSheet onClose={() => setIsPickingDate(false)} />}
    </Row>
  );
}
