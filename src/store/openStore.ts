import type { Services } from '../services/Services';
import { DeviceRepository } from '../storage/DeviceRepository';
import type { Repository } from '../storage/Repository';
import { createStore, type AppStore } from './createStore';
import { loadStoredState } from './loadStoredState';
import { persistChanges } from './persistChanges';

export interface OpenedStore {
  store: AppStore;
  repository: Repository;
}

/** Loads the stored data into a new store that saves every change. */
export async function openStore(services: Services): Promise<OpenedStore> {
  const repository = await DeviceRepository.open(services);
  const dependencies = { services, repository };
  const store = createStore(dependencies, await loadStoredState(dependencies));
  persistChanges(store, repository);
  return { store, repository };
}
