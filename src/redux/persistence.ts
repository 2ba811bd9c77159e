import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Middleware } from '@reduxjs/toolkit';
import type { ZodType } from 'zod/v3';
import { cacheSchema, draftSchema, preferencesSchema } from './persistedSchemas';
import type { RootState } from './rootReducer';

/**
 * What a release has stored must load in every later one, so incrementing a version needs a
 * migration from the previous one in `readSlice`. Only an unknown, newer version is discarded.
 */
const FORMAT_VERSIONS = { cache: 1, draft: 1, preferences: 1 };

type SliceName = keyof typeof FORMAT_VERSIONS;
const SLICE_NAMES = Object.keys(FORMAT_VERSIONS) as SliceName[];

function getStorageKey(sliceName: SliceName): string {
  return `formulark.${sliceName}`;
}

/** Resolves with undefined, which selects the initial state, if the value is absent or corrupt. */
async function readSlice<State>(
  sliceName: SliceName,
  schema: ZodType<State>,
): Promise<State | undefined> {
  try {
    const { version, state } = JSON.parse(
      (await AsyncStorage.getItem(getStorageKey(sliceName))) ?? '{}',
    );
    return version === FORMAT_VERSIONS[sliceName] ? schema.parse(state) : undefined;
  } catch {
    return undefined;
  }
}

function writeSlice(sliceName: SliceName, state: unknown): void {
  const json = JSON.stringify({ version: FORMAT_VERSIONS[sliceName], state });

  // The app works from memory when storage is full.
  AsyncStorage.setItem(getStorageKey(sliceName), json).catch((error: unknown) =>
    console.warn(`Could not persist the slice "${sliceName}".`, error),
  );
}

export async function readPersistedState(): Promise<Partial<Pick<RootState, SliceName>>> {
  const [cache, draft, preferences] = await Promise.all([
    readSlice('cache', cacheSchema),
    readSlice('draft', draftSchema),
    readSlice('preferences', preferencesSchema),
  ]);
  return { cache, draft, preferences };
}

export async function deletePersistedSlices(sliceNames: SliceName[]): Promise<void> {
  await AsyncStorage.multiRemove(sliceNames.map(getStorageKey));
}

/** Writes without a delay, so that no write of an ended session's data can still be scheduled. */
export const persistenceMiddleware: Middleware<object, RootState> =
  (store) => (next) => (action) => {
    const previousState = store.getState();
    const result = next(action);
    const state = store.getState();

    for (const sliceName of SLICE_NAMES) {
      if (state[sliceName] !== previousState[sliceName]) writeSlice(sliceName, state[sliceName]);
    }
    return result;
  };
