import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';
import { setIsOnline, setNow } from '../store/environment/slice';
import { useAppDispatch } from '../store/hooks';

/** Keeps the store's clock sample and link state current. */
export function useEnvironmentSync(): void {
  const dispatch = useAppDispatch();
  const { appLifecycle, clock, network } = useServices();

  useEffect(() => {
    const sampleClock = (): void => void dispatch(setNow(clock.now().getTime()));
    const timer = setInterval(sampleClock, millisecondsInMinute);
    const unsubscribe = appLifecycle.subscribe(sampleClock);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appLifecycle, clock, dispatch]);

  useEffect(() => {
    const saveLinkState = (isOnline: boolean): void => void dispatch(setIsOnline(isOnline));
    void network.fetchIsOnline().then(saveLinkState);
    return network.subscribe(saveLinkState);
  }, [network, dispatch]);
}
