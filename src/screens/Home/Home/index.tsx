import type { ReactElement } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { Screen } from '../../../components/organisms/Screen';

export function HomeScreen(): ReactElement {
  return <Screen><AppText variant="title">Masthead</AppText></Screen>;
}
