export interface Formatter {
  formatTime(date: Date): string;
  /** "Jan 8" */
  formatMonthAndDay(date: Date): string;
  /** "Jan 8, 2027" */
  formatDate(date: Date): string;
  formatNumber(value: number): string;
}

export function createFormatter(locale: string, uses24HourClock: boolean | null): Formatter {
  const timeOptions: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
  // Unlike `hour12`, `hourCycle` never prints midnight as "24:00" or "0:00 AM".
  if (uses24HourClock !== null) timeOptions.hourCycle = uses24HourClock ? 'h23' : 'h12';

  const monthAndDayOptions = { month: 'short', day: 'numeric' } as const;
  const timeFormat = new Intl.DateTimeFormat(locale, timeOptions);
  const monthAndDayFormat = new Intl.DateTimeFormat(locale, monthAndDayOptions);
  const dateFormat = new Intl.DateTimeFormat(locale, { ...monthAndDayOptions, year: 'numeric' });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 6 });

  return {
    formatTime: (date) => timeFormat.format(date),
    formatMonthAndDay: (date) => monthAndDayFormat.format(date),
    formatDate: (date) => dateFormat.format(date),
    formatNumber: (value) => numberFormat.format(value),
  };
}
