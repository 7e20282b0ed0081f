import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { AppText } from '../../../components/atoms/AppText';
import { DirectionView } from '../../../components/atoms/DirectionView';
import { FigureView } from '../../../components/figures/FigureView';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { StudyText } from '../../../components/molecules/StudyText';
import { Screen } from '../../../components/organisms/Screen';
import type { RootScreenProps } from '../../../navigation/routes';

const MAX_ZOOM = 3;

export function FigureZoomScreen({ route }: RootScreenProps<'FigureZoom'>): ReactElement {
  const { t } = useTranslation();
  const { reference, moduleId, caption } = route.params;
  const [width, setWidth] = useState(0);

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
      <DirectionView
        direction="ltr"
        style={styles.viewport}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <ResumableZoom maxScale={MAX_ZOOM} extendGestures>
          <View style={{ width }}>
            <FigureView reference={reference} moduleId={moduleId} />
          </View>
        </ResumableZoom>
      </DirectionView>
    </Screen>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
