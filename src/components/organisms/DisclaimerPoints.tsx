import BookOpen from 'lucide-react-native/icons/book-open';
import Landmark from 'lucide-react-native/icons/landmark';
import NavigationOff from 'lucide-react-native/icons/navigation-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PointList } from '../molecules/PointList';

const POINTS = [
  { name: 'study', icon: BookOpen, tone: 'info' },
  { name: 'navigation', icon: NavigationOff, tone: 'warning' },
  { name: 'official', icon: Landmark, tone: 'violet' },
] as const;

export function DisclaimerPoints(): ReactElement {
  const { t } = useTranslation();
  const points = POINTS.map(({ name, ...appearance }) => ({
    ...appearance,
    title: t(`disclaimer.${name}Title`),
    message: t(`disclaimer.${name}Message`),
  }));
  return <PointList points={points} />;
}
