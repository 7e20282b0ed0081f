import { ENTITLEMENT_RECORD, LESSONS_RECORD } from '../storage/records';
import { loadCardsState } from './cards/loadCardsState';
import type { RootState, ThunkDependencies } from './createStore';
import { loadMocksState } from './mocks/loadMocksState';
import { loadOralState } from './oral/loadOralState';
import { loadSettings } from './settings/loadSettings';

export async function loadStoredState({
  services,
  repository,
}: ThunkDependencies): Promise<RootState> {
  const [settings, entitlement, lessons, cards, mocks, oral] = await Promise.all([
    loadSettings({ services, repository }),
    repository.read(ENTITLEMENT_RECORD),
    repository.read(LESSONS_RECORD),
    loadCardsState(repository),
    loadMocksState(repository),
    loadOralState(repository),
  ]);
  return {
    environment: { nowMs: services.clock.now().getTime(), isOnline: true },
    settings,
    entitlement: { cached: entitlement ?? null },
    lessons: lessons ?? {},
    cards,
    mocks,
    oral,
  };
}
