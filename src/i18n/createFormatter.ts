export interface Formatter {
  formatTime(date: Date): string;
  /** "Jan 8" */
  formatMonthAndDay(date: Date): string;
  /** "Jan 8, 2027" */
  formatDate(date: Date): string;
  formatNumber(value: number): string;
  formatPercent(fraction: number): string;
}

export function createFormatter(locale: string, uses24HourClock: boolean | null): Formatter {
  const timeOptions: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
  // Unlike `hour12`, `hourCycle` never prints midnight as "24:00" or "0:00 AM".
  if (uses24HourClock !== null) timeOptions.hourCycle = uses24HourClock ? 'h23' : 'h12';

  const monthAndDayOptions = { month: 'short', day: 'numeric' } as const;
  const timeFormat = new Intl.DateTimeFormat(locale, timeOptions);
  const monthAndDayFormat = new Intl.DateTimeFormat(locale, monthAndDayOptions);
  const dateFormat = new Intl.DateTimeFormat(locale, { ...monthAndDayOptions, year: 'numeric' });
  // As a spreadsheet's General format, in which a year or an id has no thousands separator.
  const numberFormat = new Intl.NumberFormat(locale, {
    maximumSignificantDigits: 10,
    useGrouping: false,
  });
  const percentFormat = new Intl.NumberFormat(locale, {
    style: 'percent',
    maximumFractionDigits: 2,
  });

  return {
    formatTime: (date) => timeFormat.format(date),
    formatMonthAndDay: (date) => monthAndDayFormat.format(date),
    formatDate: (date) => dateFormat.format(date),
    formatNumber: (value) => (Number.isInteger(value) ? String(value) : numberFormat.format(value)),
    formatPercent: (fraction) => percentFormat.format(fraction),
  };
}
