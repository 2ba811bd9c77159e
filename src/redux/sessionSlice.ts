import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  token: string | null;
  /** True from a 401 for `token` until the session has been ended. */
  isTokenRejected: boolean;
}

const initialState: SessionState = { token: null, isTokenRejected: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    tokenLoaded: (_state, { payload: token }: PayloadAction<string>) => ({
      ...initialState,
      token,
    }),
    tokenRejected(state) {
      state.isTokenRejected = true;
    },
  },
  selectors: {
    selectToken: (state) => state.token,
    selectHasSession: (state) => state.token !== null,
    selectIsTokenRejected: (state) => state.isTokenRejected,
  },
});

/** Handled by the root reducer. Dispatch `startSession` or `endSession` instead of these. */
export const sessionReplaced = createAction('session/replaced');
export const sessionEnded = createAction('session/ended');

export const { tokenLoaded, tokenRejected } = sessionSlice.actions;
export const { selectToken, selectHasSession, selectIsTokenRejected } = sessionSlice.selectors;
