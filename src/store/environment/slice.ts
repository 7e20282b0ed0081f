import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface EnvironmentState {
  /** The clock, sampled every minute and on foreground, so that selectors stay pure. */
  nowMs: number;
  isOnline: boolean;
}

const initialState: EnvironmentState = { nowMs: 0, isOnline: true };

export const environmentSlice = createSlice({
  name: 'environment',
  initialState,
  reducers: {
    setNow(state, action: PayloadAction<number>) {
      state.nowMs = action.payload;
    },
    setIsOnline(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
  },
});

export const { setNow, setIsOnline } = environmentSlice.actions;
