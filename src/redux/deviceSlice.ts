import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getCalendars, getLocales, type Calendar, type Locale } from 'expo-localization';
import { isLanguage, type Language } from '../i18n/languages';

export interface DeviceLocale {
  /** The first of the phone's preferred languages that the app supports. */
  language: Language;
  regionCode: string | null;
  decimalSeparator: string | null;
  uses24HourClock: boolean | null;
}

export function toDeviceLocale(locales: Locale[], calendars: Calendar[]): DeviceLocale {
  return {
    language: locales.map((locale) => locale.languageCode).find(isLanguage) ?? 'en',
    regionCode: locales[0]?.regionCode ?? null,
    decimalSeparator: locales[0]?.decimalSeparator ?? null,
    uses24HourClock: calendars[0]?.uses24hourClock ?? null,
  };
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState: () => ({ locale: toDeviceLocale(getLocales(), getCalendars()), isOffline: false }),
  reducers: {
    deviceLocaleChanged(state, { payload: locale }: PayloadAction<DeviceLocale>) {
      // Assigning each field keeps the object's identity when nothing differs.
      Object.assign(state.locale, locale);
    },
    connectivityChanged(state, { payload }: PayloadAction<{ isOffline: boolean }>) {
      state.isOffline = payload.isOffline;
    },
  },
  selectors: {
    selectDeviceLocale: (state) => state.locale,
    selectIsOffline: (state) => state.isOffline,
  },
});

export const { deviceLocaleChanged, connectivityChanged } = deviceSlice.actions;
export const { selectDeviceLocale, selectIsOffline } = deviceSlice.selectors;
