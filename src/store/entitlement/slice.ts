import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from '../../domain/entitlement/entitlement';

interface EntitlementState {
  cached: Entitlement | null;
}

const initialState: EntitlementState = { cached: null };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    setEntitlement(state, action: PayloadAction<Entitlement | null>) {
      state.cached = action.payload;
    },
  },
});

export const { setEntitlement } = entitlementSlice.actions;
