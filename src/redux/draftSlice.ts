import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { conversionApi } from './conversionEndpoints';

export interface HeaderRow {
  /** An empty name keeps its position. */
  columnNames: string[];
  startColumn: string;
}

interface UnansweredRequest {
  /** The serialized input that `requestId` belongs to. */
  inputKey: string;
  requestId: string;
}

export interface DraftState {
  description: string;
  /** True if `description` holds typed text that has not been converted. */
  isEdited: boolean;
  headerRow: HeaderRow | null;
  unansweredRequest: UnansweredRequest | null;
}

const initialState: DraftState = {
  description: '',
  isEdited: false,
  headerRow: null,
  unansweredRequest: null,
};

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    descriptionEdited(state, { payload: description }: PayloadAction<string>) {
      state.description = description;
      state.isEdited = description.trim() !== '';
    },
    descriptionReplaced(state, { payload: description }: PayloadAction<string>) {
      state.description = description;
      state.isEdited = false;
    },
    headerRowChanged(state, { payload: headerRow }: PayloadAction<HeaderRow | null>) {
      state.headerRow = headerRow;
    },
    requestIdAssigned(state, { payload: request }: PayloadAction<UnansweredRequest>) {
      state.unansweredRequest = request;
    },
  },
  extraReducers(builder) {
    const { convert } = conversionApi.endpoints;

    builder
      .addMatcher(convert.matchFulfilled, (state, { meta }) => {
        state.unansweredRequest = null;
        state.isEdited &&= state.description.trim() !== meta.arg.originalArgs.body.description;
      })
      .addMatcher(convert.matchRejected, (state, { payload: error }) => {
        // Without a response, or after a 5xx from a proxy, the conversion may have been saved.
        if (error?.status && error.status < 500) state.unansweredRequest = null;
      });
  },
  selectors: {
    selectDraft: (state) => state,
    selectDescription: (state) => state.description,
    selectHeaderRow: (state) => state.headerRow,
  },
});

export const { descriptionEdited, descriptionReplaced, headerRowChanged, requestIdAssigned } =
  draftSlice.actions;
export const { selectDraft, selectDescription, selectHeaderRow } = draftSlice.selectors;
