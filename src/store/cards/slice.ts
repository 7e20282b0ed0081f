import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CardProgress, CardRef, ModuleCardProgress } from '../../domain/flashcards/cardState';

/** Card progress by module id. */
export type CardsState = Record<string, ModuleCardProgress>;

/** An undefined `progress` makes the card unseen again. */
export interface CardUpdate extends CardRef {
  progress: CardProgress | undefined;
}

const initialState: CardsState = {};

export const cardsSlice = createSlice({
  name: 'cards',
  initialState,
  reducers: {
    updateCards(state, action: PayloadAction<CardUpdate[]>) {
      for (const { moduleId, cardId, progress } of action.payload) {
        const moduleProgress = state[moduleId] ?? {};
        if (progress) moduleProgress[cardId] = progress;
        else delete moduleProgress[cardId];
        state[moduleId] = moduleProgress;
      }
    },
  },
});

export const { updateCards } = cardsSlice.actions;
