import { createAsyncThunk, createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { isApiError, type ApiError } from '../services/api/ApiError';
import type { RequestBody } from '../services/api/operations';
import type { Conversion, Target } from '../services/api/schema';
import { selectMe } from './cacheSlice';
import { conversionApi } from './conversionEndpoints';
import { descriptionEdited, descriptionReplaced, requestIdAssigned } from './draftSlice';
import { selectNotation } from './preferencesSlice';
import { ensureSession } from './sessionThunks';
import type { AppDispatch, RootState, ThunkExtra } from './store';

export function selectTarget(state: RootState): Target {
  return state.preferences.target ?? selectMe(state)?.lastTarget ?? 'excel';
}

function selectInput(state: RootState): RequestBody<'convert'> {
  const target = selectTarget(state);

  return {
    description: state.draft.description.trim(),
    target,
    ...(target === 'excel' && { excelVersion: state.preferences.excelVersion }),
    ...state.draft.headerRow,
  };
}

interface ConvertThunkConfig {
  state: RootState;
  dispatch: AppDispatch;
  extra: ThunkExtra;
  rejectValue: ApiError;
}

export const convertDraft = createAsyncThunk<
  Conversion,
  { isAtLimit: boolean },
  ConvertThunkConfig
>(
  'convert/draft',
  async ({ isAtLimit }, { dispatch, getState, rejectWithValue }) => {
    const input = selectInput(getState());
    const inputKey = JSON.stringify(input);
    const { unansweredRequest } = getState().draft;
    const isRepeat = unansweredRequest?.inputKey === inputKey;

    // A repeat is sent even at the limit, because its first attempt may be what reached the limit.
    if (isAtLimit && !isRepeat) return rejectWithValue({ code: 'daily_limit', status: null });

    const requestId = isRepeat ? unansweredRequest.requestId : nanoid();
    dispatch(requestIdAssigned({ inputKey, requestId }));

    try {
      await dispatch(ensureSession());
      const { conversion } = await dispatch(
        conversionApi.endpoints.convert.initiate({
          body: { ...input, requestId },
          notation: selectNotation(getState()),
        }),
      ).unwrap();
      return conversion;
    } catch (error) {
      if (isApiError(error)) return rejectWithValue(error);
      throw error;
    }
  },
  { condition: (_argument, { getState }): boolean => getState().convert.runningThunkId === null },
);

interface ConvertState {
  /** A session reset clears this, so the outcome of an earlier session's thunk is ignored. */
  runningThunkId: string | null;
  error: ApiError | null;
  wasTooShort: boolean;
  openSheet: 'columns' | 'limit' | null;
}

const initialState: ConvertState = {
  runningThunkId: null,
  error: null,
  wasTooShort: false,
  openSheet: null,
};

export const convertSlice = createSlice({
  name: 'convert',
  initialState,
  reducers: {
    shortDescriptionSubmitted(state) {
      state.wasTooShort = true;
      state.error = null;
    },
    openSheetChanged(state, { payload: sheet }: PayloadAction<ConvertState['openSheet']>) {
      state.openSheet = sheet;
    },
  },
  extraReducers(builder) {
    builder
      // The error stays while the user edits, because it says what to change.
      .addCase(descriptionEdited, (state) => {
        state.wasTooShort = false;
      })
      .addCase(descriptionReplaced, (state) => {
        state.wasTooShort = false;
        state.error = null;
      })
      .addCase(convertDraft.pending, (state, { meta }) => {
        state.runningThunkId = meta.requestId;
        state.error = null;
      })
      .addCase(convertDraft.fulfilled, (state) => {
        state.runningThunkId = null;
      })
      .addCase(convertDraft.rejected, (state, { payload: error, meta }) => {
        if (state.runningThunkId !== meta.requestId) return;

        state.runningThunkId = null;
        if (error?.code === 'daily_limit') state.openSheet = 'limit';
        else state.error = error ?? { code: 'internal_error', status: null };
      });
  },
  selectors: {
    selectIsConverting: (state) => state.runningThunkId !== null,
    selectConvertError: (state) => state.error,
    selectWasTooShort: (state) => state.wasTooShort,
    selectOpenSheet: (state) => state.openSheet,
  },
});

export const { shortDescriptionSubmitted, openSheetChanged } = convertSlice.actions;
export const { selectIsConverting, selectConvertError, selectWasTooShort, selectOpenSheet } =
  convertSlice.selectors;
