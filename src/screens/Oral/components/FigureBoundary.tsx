import ImageOff from 'lucide-react-native/icons/image-off';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/molecules/Notice';

function MissingFigure(): ReactElement {
  const { t } = useTranslation();
  return <Notice icon={ImageOff} tone="neutral" message={t('oral.figureMissing')} />;
}

interface FigureBoundaryState {
  isMissing: boolean;
}

/** The server's question bank can be newer than the app, so an unknown figure must not crash it. */
export class FigureBoundary extends Component<{ children: ReactNode }, FigureBoundaryState> {
  override state: FigureBoundaryState = { isMissing: false };

  static getDerivedStateFromError(): FigureBoundaryState {
    return { isMissing: true };
  }

  override render(): ReactNode {
    return this.state.isMissing ? <MissingFigure /> : this.props.children;
  }
}
