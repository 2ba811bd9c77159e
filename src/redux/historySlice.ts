import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { conversionApi } from './conversionEndpoints';

interface HistoryState {
  searchText: string;
  /** Hidden from every fetched page as soon as their deletion starts. */
  deletedIds: string[];
}

const initialState: HistoryState = { searchText: '', deletedIds: [] };

const { deleteConversion, restoreConversion } = conversionApi.endpoints;

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    searchTextChanged(state, { payload: searchText }: PayloadAction<string>) {
      state.searchText = searchText;
    },
  },
  extraReducers(builder) {
    builder
      .addMatcher(deleteConversion.matchPending, (state, { meta }) => {
        state.deletedIds.push(meta.arg.originalArgs);
      })
      .addMatcher(
        isAnyOf(deleteConversion.matchRejected, restoreConversion.matchFulfilled),
        (state, { meta }) => {
          state.deletedIds = state.deletedIds.filter((id) => id !== meta.arg.originalArgs);
        },
      );
  },
  selectors: {
    selectSearchText: (state) => state.searchText,
    selectDeletedIds: (state) => state.deletedIds,
  },
});

export const { searchTextChanged } = historySlice.actions;
export const { selectSearchText, selectDeletedIds } = historySlice.selectors;
