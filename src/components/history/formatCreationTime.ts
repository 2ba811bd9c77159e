import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/createFormatter';

export function formatCreationTime(
  isoTime: string,
  formatter: Formatter,
  translate: TFunction,
): string {
  const date = new Date(isoTime);

  if (isToday(date)) return formatter.formatTime(date);
  if (isYesterday(date)) return translate('history.yesterday');
  return isThisYear(date) ? formatter.formatMonthAndDay(date) : formatter.formatDate(date);
}
