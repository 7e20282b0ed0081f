import { useCallback, useEffect, useState } from 'react';
import type { Services } from '../services/Services';
import { openStore, type OpenedStore } from '../store/openStore';

type Launch =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | ({ status: 'ready' } & OpenedStore);

export function useLaunch(services: Services): { launch: Launch; relaunch: () => void } {
  const [launch, setLaunch] = useState<Launch>({ status: 'loading' });

  useEffect(() => {
    if (launch.status === 'loading') {
      openStore(services).then(
        (openedStore) => setLaunch({ status: 'ready', ...openedStore }),
        (error: unknown) => setLaunch({ status: 'failed', error }),
      );
    }
    return () => {
      if (launch.status !== 'ready') return;
      const { repository } = launch;
      void repository.flush().then(() => repository.close());
    };
  }, [launch, services]);

  const relaunch = useCallback(() => setLaunch({ status: 'loading' }), []);
  return { launch, relaunch };
}
