import {
  configureStore,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/types';
import { api } from './api';
import { deletePersistedSlices, persistenceMiddleware, readPersistedState } from './persistence';
import { rootReducer, type RootState } from './rootReducer';
import { tokenLoaded } from './sessionSlice';

export type { RootState };

export interface ThunkExtra {
  services: Services;
  /** Shared by the concurrent callers of `ensureSession`. */
  pendingGuestSession: Promise<void> | null;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

/** Creates the store from the stored token and the persisted slices. */
export async function loadStore(services: Services): Promise<AppStore> {
  const token = await services.tokenStorage.readToken();
  // A cache without a token is left over from a sign-out that was interrupted.
  if (token === null) await deletePersistedSlices(['cache']);
  // A data export from the previous run has been read by its receiver.
  await services.fileSharing.deleteSharedFiles();

  const extraArgument: ThunkExtra = { services, pendingGuestSession: null };
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: await readPersistedState(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // These development checks traverse every cached formula token on each keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, persistenceMiddleware),
  });

  if (token !== null) store.dispatch(tokenLoaded(token));
  return store;
}
