import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NativeScrollEvent } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Column } from '../../../components/atoms/Stack';
import { IconButton } from '../../../components/atoms/IconButton';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { FontSizeSheet } from '../../../components/organisms/FontSizeSheet';
import { ModuleGate } from '../../../components/organisms/ModuleGate';
import { Screen } from '../../../components/organisms/Screen';
import { getLesson } from '../../../content/moduleContent';
import { getModule } from '../../../content/syllabus';
import type { RootScreenProps, RootStackParams } from '../../../navigation/routes';
import { useTheme } from '../../../theme/theme';
import { LessonActions } from './components/LessonActions';
import { LessonBody } from './components/LessonBody';
import { LessonEnd } from './components/LessonEnd';
import { LessonTitle } from './components/LessonTitle';

function getScrolledShare({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): number {
  const scrollableHeight = Math.max(1, contentSize.height - layoutMeasurement.height);
  return Math.min(1, Math.max(0, contentOffset.y / scrollableHeight));
}

function ReadingProgress({ share }: { share: SharedValue<number> }): ReactElement {
  const { colors } = useTheme();
  const widthStyle = useAnimatedStyle(() => ({ width: `${share.get() * 100}%` }));
  return (
    <Column aria-hidden style={{ backgroundColor: colors.border }}>
      <Animated.View style={[{ height: 3, backgroundColor: colors.accent }, widthStyle]} />
    </Column>
  );
}

function LessonReader({ moduleId, lessonId }: RootStackParams['Lesson']): ReactElement {
  const { t } = useTranslation();
  const lesson = getLesson(moduleId, lessonId);
  const scrolledShare = useSharedValue(0);
  const [isChoosingFontSize, setIsChoosingFontSize] = useState(false);

  return (
    <Screen
      background="surface"
      onScroll={(event) => scrolledShare.set(getScrolledShare(event.nativeEvent))}
      footer={<LessonActions lesson={lesson} />}
      header={
        <>
          <ScreenHeader
            title={t('lesson.position', {
              order: lesson.order,
              total: getModule(moduleId).lessons.length,
            })}
            action={
              <IconButton
                icon={ALargeSmall}
                label={t('lesson.fontSize')}
                onPress={() => setIsChoosingFontSize(true)}
              />
            }
          />
          <ReadingProgress share={scrolledShare} />
        </>
      }
    >
      <LessonTitle lesson={lesson} />
      <LessonBody lesson={lesson} />
      <LessonEnd lesson={lesson} />
      {isChoosingFontSize && <FontSizeSheet onClose={() => setIsChoosingFontSize(false)} />}
    </Screen>
  );
}

export function LessonScreen({ route: { params } }: RootScreenProps<'Lesson'>): ReactElement {
  return (
    <ModuleGate moduleId={params.moduleId}>
      <LessonReader key={params.lessonId} {...params} />
    </ModuleGate>
  );
}
