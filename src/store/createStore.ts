import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
  type Store,
  type ThunkDispatch,
} from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import type { Repository } from '../storage/Repository';
import { cardsSlice } from './cards/slice';
import { entitlementSlice } from './entitlement/slice';
import { environmentSlice } from './environment/slice';
import { lessonsSlice } from './lessons/slice';
import { mocksSlice } from './mocks/slice';
import { oralSlice } from './oral/slice';
import { settingsSlice } from './settings/slice';

const rootReducer = combineSlices(
  cardsSlice,
  entitlementSlice,
  environmentSlice,
  lessonsSlice,
  mocksSlice,
  oralSlice,
  settingsSlice,
);

export interface ThunkDependencies {
  services: Services;
  repository: Repository;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<T = void> = ThunkAction<T, RootState, ThunkDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(dependencies: ThunkDependencies, preloadedState: RootState): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    // Both development checks walk every card's progress on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
