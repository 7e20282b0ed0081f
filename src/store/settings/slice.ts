import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createDefaultSettings, type Settings } from '../../domain/settings/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createDefaultSettings('en'),
  reducers: {
    updateSettings: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { updateSettings } = settingsSlice.actions;
