import type { CardRef } from '../domain/flashcards/cardState';
import { selectUnlockedModules } from '../store/entitlement/selectors';
import { useAppSelector } from '../store/hooks';

/** After a lapse a result stays readable, but a locked module's cards cannot be reviewed. */
export function useUnlockedCards(cards: CardRef[]): CardRef[] {
  const unlockedModules = useAppSelector(selectUnlockedModules);
  return cards.filter((card) => unlockedModules.some((module) => module.id === card.moduleId));
}
