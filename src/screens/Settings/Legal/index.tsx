import BookOpen from 'lucide-react-native/icons/book-open';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PointList } from '../../../components/molecules/PointList';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { Screen } from '../../../components/organisms/Screen';
import type { RootScreenProps } from '../../../navigation/routes';

const DOCUMENT_SECTIONS = {
  privacy: [
    { key: 'privacy.device', icon: Smartphone, tone: 'info' },
    { key: 'privacy.oral', icon: Mic, tone: 'violet' },
    { key: 'privacy.purchase', icon: CreditCard, tone: 'teal' },
    { key: 'privacy.deletion', icon: Trash, tone: 'error' },
  ],
  terms: [
    { key: 'terms.use', icon: BookOpen, tone: 'info' },
    { key: 'terms.renewal', icon: CreditCard, tone: 'teal' },
    { key: 'terms.oral', icon: Mic, tone: 'violet' },
    { key: 'terms.lapse', icon: Lock, tone: 'warning' },
  ],
} as const;

export function LegalScreen({ route }: RootScreenProps<'Legal'>): ReactElement {
  const { t } = useTranslation();
  const { documentName } = route.params;
  const points = DOCUMENT_SECTIONS[documentName].map(({ key, ...appearance }) => ({
    ...appearance,
    title: t(`legal.${key}Title`),
    message: t(`legal.${key}Message`),
  }));
  return (
    <Screen header={<ScreenHeader title={t(`legal.${documentName}.title`)} />}>
      <PointList points={points} />
    </Screen>
  );
}
