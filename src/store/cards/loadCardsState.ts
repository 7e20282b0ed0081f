import { CARDS_DIRECTORY, getCardsRecord } from '../../storage/records';
import type { Repository } from '../../storage/Repository';
import type { CardsState } from './slice';

/** Loads every stored module, including any that this release's content does not know. */
export async function loadCardsState(repository: Repository): Promise<CardsState> {
  const moduleIds = await repository.listNames(CARDS_DIRECTORY);
  const entries = await Promise.all(
    moduleIds.map(async (moduleId) => {
      const progress = await repository.read(getCardsRecord(moduleId));
      return [moduleId, progress ?? {}] as const;
    }),
  );
  return Object.fromEntries(entries);
}
