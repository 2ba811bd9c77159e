import { useMemo } from 'react';
import { createFormatter, type Formatter } from '../i18n/createFormatter';
import { selectDeviceLocale } from '../redux/deviceSlice';
import { useAppSelector } from '../redux/hooks';
import { selectLanguage } from '../redux/preferencesSlice';

export function useFormatter(): Formatter {
  const language = useAppSelector(selectLanguage);
  const { regionCode, uses24HourClock } = useAppSelector(selectDeviceLocale);

  return useMemo(
    () => createFormatter(regionCode ? `${language}-${regionCode}` : language, uses24HourClock),
    [language, regionCode, uses24HourClock],
  );
}
