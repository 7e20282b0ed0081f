import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ActiveMock } from '../../domain/mockExams/mockAttempt';
import { EMPTY_MOCK_HISTORY, type MockHistory } from '../../domain/mockExams/mockHistory';
import {
  advanceMockTimer,
  createMockTimer,
  type MockTimer,
} from '../../domain/mockExams/mockTimer';

export interface MocksState {
  active: ActiveMock | null;
  /** Kept apart from `active`, so that a tick neither rewrites nor re-renders the paper. */
  timer: MockTimer | null;
  history: MockHistory;
}

const initialState: MocksState = { active: null, timer: null, history: EMPTY_MOCK_HISTORY };

export const mocksSlice = createSlice({
  name: 'mocks',
  initialState,
  reducers: {
    openMock(state, action: PayloadAction<ActiveMock>) {
      state.active = action.payload;
      state.timer = createMockTimer(action.payload);
    },
    setCurrentAnswer({ active }, action: PayloadAction<string[]>) {
      const item = active?.items[active.currentIndex];
      if (item) item.given = action.payload;
    },
    toggleCurrentFlag({ active }) {
      const item = active?.items[active.currentIndex];
      if (item) item.flagged = !item.flagged;
    },
    setCurrentIndex({ active }, action: PayloadAction<number>) {
      if (active?.items[action.payload]) active.currentIndex = action.payload;
    },
    advanceTimer(state, action: PayloadAction<number>) {
      if (state.timer) state.timer = advanceMockTimer(state.timer, action.payload);
    },
    finishMock: (_state, action: PayloadAction<MockHistory>) => ({
      ...initialState,
      history: action.payload,
    }),
    discardMock: (state) => ({ ...initialState, history: state.history }),
  },
});

export const {
  openMock,
  setCurrentAnswer,
  toggleCurrentFlag,
  setCurrentIndex,
  advanceTimer,
  finishMock,
  discardMock,
} = mocksSlice.actions;
