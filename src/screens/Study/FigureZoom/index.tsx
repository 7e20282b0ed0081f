import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { ZoomViewport } from '../../../components/figures/ZoomViewport';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { StudyText } from '../../../components/molecules/StudyText';
import { Screen } from '../../../components/organisms/Screen';
import type { RootScreenProps } from '../../../navigation/routes';

export function FigureZoomScreen({ route }: RootScreenProps<'FigureZoom'>): ReactElement {
  const { t } = useTranslation();
  const { reference, moduleId, caption } = route.params;

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader exit="close" />}
      footer={
        <>
          {caption !== undefined && (
            <StudyText variant="label" isCentered>
              {caption}
            </StudyText>
          )}
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('lesson.zoomHint')}
          </AppText>
        </>
      }
    >
      <ZoomViewport reference={reference} moduleId={moduleId} />
    </Screen>
  );
}
