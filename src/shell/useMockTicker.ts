import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/organisms/ToastProvider';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { tickMock } from '../store/mocks/thunks';

const TICK_INTERVAL_MS = 1000;

/** Runs a paper's countdown on every screen, and submits the paper when its time is up. */
export function useMockTicker(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { appLifecycle } = useServices();
  const isMockRunning = useAppSelector((state) => state.mocks.active !== null);

  useEffect(() => {
    if (!isMockRunning) return;
    function tick(): void {
      const wasSubmitted = dispatch(tickMock());
      if (wasSubmitted) showToast(t('mock.timeUp'));
    }
    const timer = setInterval(tick, TICK_INTERVAL_MS);
    const unsubscribe = appLifecycle.subscribe(tick);
    tick();
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isMockRunning, appLifecycle, dispatch, showToast, t]);
}
