import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../i18n/languages';
import type { Notation } from '../services/api/operations';
import type { ExcelVersion, Target } from '../services/api/schema';
import { selectDeviceLocale, type DeviceLocale } from './deviceSlice';

export const TARGETS = ['excel', 'sheets', 'numbers'] as const satisfies Target[];
export const EXCEL_VERSIONS = [
  '365',
  '2024',
  '2021',
  '2019',
  '2016',
] as const satisfies ExcelVersion[];
export const SEPARATOR_STYLES = ['comma', 'semicolonDecimalComma', 'semicolon'] as const;
export type SeparatorStyle = (typeof SEPARATOR_STYLES)[number];

const SEPARATOR_NOTATIONS: Record<SeparatorStyle, Omit<Notation, 'functionLanguage'>> = {
  comma: { separator: 'comma', decimalMark: 'point' },
  semicolonDecimalComma: { separator: 'semicolon', decimalMark: 'comma' },
  semicolon: { separator: 'semicolon', decimalMark: 'point' },
};

/** Regions that write a decimal point but separate arguments with semicolons. */
const SEMICOLON_REGIONS = ['CH', 'LI'];

/** Null means that the user has not chosen, so the default applies. */
export interface Preferences {
  target: Target | null;
  excelVersion: ExcelVersion;
  separatorStyle: SeparatorStyle | null;
  functionLanguage: Language | null;
  language: Language | null;
}

const initialState: Preferences = {
  target: null,
  excelVersion: '365',
  separatorStyle: null,
  functionLanguage: null,
  language: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, { payload: changes }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, changes);
    },
  },
  selectors: { selectPreferences: (state) => state },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;

function getDefaultSeparatorStyle({ decimalSeparator, regionCode }: DeviceLocale): SeparatorStyle {
  if (decimalSeparator === ',') return 'semicolonDecimalComma';
  return SEMICOLON_REGIONS.includes(regionCode ?? '') ? 'semicolon' : 'comma';
}

export const selectLanguage = createSelector(
  [selectPreferences, selectDeviceLocale],
  (preferences, locale) => preferences.language ?? locale.language,
);

export const selectSeparatorStyle = createSelector(
  [selectPreferences, selectDeviceLocale],
  (preferences, locale) => preferences.separatorStyle ?? getDefaultSeparatorStyle(locale),
);

export const selectFunctionLanguage = createSelector(
  [selectPreferences, selectDeviceLocale],
  (preferences, locale) => preferences.functionLanguage ?? locale.language,
);

export const selectNotation = createSelector(
  [selectSeparatorStyle, selectFunctionLanguage],
  (separatorStyle, functionLanguage): Notation => ({
    ...SEPARATOR_NOTATIONS[separatorStyle],
    functionLanguage,
  }),
);
