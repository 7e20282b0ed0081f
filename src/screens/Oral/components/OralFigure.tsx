import ImageOff from 'lucide-react-native/icons/image-off';
import { Component, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureView } from '../../../components/figures/FigureView';
import { Notice } from '../../../components/molecules/Notice';

function MissingFigure(): ReactElement {
  const { t } = useTranslation();
  return <Notice icon={ImageOff} tone="neutral" message={t('oral.figureMissing')} />;
}

interface OralFigureState {
  isMissing: boolean;
}

/** The server's question bank can be newer than the app, so an unknown figure must not crash it. */
export class OralFigure extends Component<ComponentProps<typeof FigureView>, OralFigureState> {
  override state: OralFigureState = { isMissing: false };

  static getDerivedStateFromError(): OralFigureState {
    return { isMissing: true };
  }

  override render(): ReactElement {
    return this.state.isMissing ? <MissingFigure /> : <FigureView {...this.props} />;
  }
}
