import { useCalendars, useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect } from 'react';
import { i18n } from '../i18n/i18n';
import { deviceLocaleChanged, toDeviceLocale } from '../redux/deviceSlice';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectLanguage } from '../redux/preferencesSlice';

/** Follows the phone's locale, and applies the resulting language to all text. */
export function useLocaleSync(): void {
  const dispatch = useAppDispatch();
  const locales = useLocales();
  const calendars = useCalendars();
  const language = useAppSelector(selectLanguage);

  useEffect(() => {
    dispatch(deviceLocaleChanged(toDeviceLocale(locales, calendars)));
  }, [dispatch, locales, calendars]);

  // A layout effect, so that the first frame is already in `language`.
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
