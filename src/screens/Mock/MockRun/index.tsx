import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row } from '../../../components/atoms/Stack';
import { Dialog } from '../../../components/organisms/Dialog';
import { Screen } from '../../../components/organisms/Screen';
import { isItemAnswered } from '../../../domain/mockExams/markPaper';
import type { ActiveMock } from '../../../domain/mockExams/mockAttempt';
import type { RootScreenProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { setCurrentIndex } from '../../../store/mocks/slice';
import { submitMock } from '../../../store/mocks/thunks';
import { AdvanceButton } from './components/AdvanceButton';
import { LeaveGuard } from './components/LeaveGuard';
import { NavigatorSheet } from './components/NavigatorSheet';
import { PaperHeader } from './components/PaperHeader';
import { QuestionView } from './components/QuestionView';
import { useScrollToEndOnKeyboard } from './hooks/useScrollToEndOnKeyboard';

function Paper({ mock }: { mock: ActiveMock }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [overlay, setOverlay] = useState<'navigator' | 'submitDialog' | null>(null);
  const scrollRef = useScrollToEndOnKeyboard();
  const { items, currentIndex } = mock;
  const item = items[currentIndex];
  const isLastQuestion = currentIndex === items.length - 1;
  const unansweredCount = items.filter((candidate) => !isItemAnswered(candidate)).length;

  function showQuestion(index: number): void {
    setOverlay(null);
    dispatch(setCurrentIndex(index));
  }

  function openNavigator(): void {
    Keyboard.dismiss();
    setOverlay('navigator');
  }

  function requestSubmit(): void {
    if (unansweredCount > 0) setOverlay('submitDialog');
    else dispatch(submitMock());
  }

  return (
    <Screen
      scrollKey={currentIndex}
      scrollRef={scrollRef}
      header={<PaperHeader scope={mock.scope} isFlagged={item?.flagged ?? false} />}
      footer={
        <Row align="stretch">
          <IconButton
            shape="square"
            icon={ChevronLeft}
            isDirectional
            label={t('mock.previous')}
            isDisabled={currentIndex === 0}
            onPress={() => showQuestion(currentIndex - 1)}
          />
          <IconButton
            shape="square"
            icon={LayoutGrid}
            label={t('mock.navigator')}
            onPress={openNavigator}
          />
          <AdvanceButton
            questionIndex={currentIndex}
            isLastQuestion={isLastQuestion}
            onPress={isLastQuestion ? requestSubmit : () => showQuestion(currentIndex + 1)}
          />
        </Row>
      }
    >
      {item && (
        <QuestionView item={item} questionNumber={currentIndex + 1} questionCount={items.length} />
      )}
      {overlay === 'navigator' && (
        <NavigatorSheet
          mock={mock}
          onSelect={showQuestion}
          onSubmit={requestSubmit}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'submitDialog' && (
        <Dialog
          title={t('mock.gapsTitle', { count: unansweredCount })}
          message={t('mock.gapsMessage')}
          onCancel={() => setOverlay(null)}
        >
          <Button
            label={t('mock.goToUnanswered')}
            onPress={() => showQuestion(items.findIndex((candidate) => !isItemAnswered(candidate)))}
          />
          <Button
            variant="subtle"
            label={t('mock.submitAnyway')}
            onPress={() => dispatch(submitMock())}
          />
        </Dialog>
      )}
    </Screen>
  );
}

export function MockRunScreen({
  route,
  navigation,
}: RootScreenProps<'MockRun'>): ReactElement | null {
  const { mockId } = route.params;
  const mock = useAppSelector((state) =>
    state.mocks.active?.id === mockId ? state.mocks.active : null,
  );
  const isSubmitted = useAppSelector(
    (state) => state.mocks.history.summaries.at(-1)?.id === mockId,
  );

  useEffect(() => {
    if (isSubmitted) navigation.replace('MockResult', { attemptId: mockId });
  }, [isSubmitted, mockId, navigation]);

  return (
    mock && (
      <>
        <Paper mock={mock} />
        <LeaveGuard />
      </>
    )
  );
}
