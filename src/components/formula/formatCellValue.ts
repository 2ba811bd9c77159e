import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/createFormatter';
import type { Step } from '../../services/api/schema';

export type CellValue = Step['exampleValue'];

const SECONDS_PER_DAY = 86_400;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** As a spreadsheet's [h]:mm, which serves a time of day and a duration alike. */
function formatDayFraction(dayFraction: number): string {
  const totalSeconds = Math.round(Math.abs(dayFraction) * SECONDS_PER_DAY);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = totalSeconds % 60;

  const sign = dayFraction < 0 ? '-' : '';
  const secondsSuffix = seconds > 0 ? `:${padTwoDigits(seconds)}` : '';
  return `${sign}${hours}:${padTwoDigits(minutes)}${secondsSuffix}`;
}

export function formatCellValue(
  cell: CellValue,
  formatter: Formatter,
  translate: TFunction,
): string {
  if (cell === null) return '';

  switch (cell.type) {
    case 'text':
      return cell.value;
    case 'number':
      return formatter.formatNumber(cell.value);
    case 'percent':
      return formatter.formatPercent(cell.value);
    case 'boolean':
      return translate(cell.value ? 'result.example.true' : 'result.example.false');
    case 'date':
      // Noon without a zone is local time, so the day is the same in every time zone.
      return formatter.formatDate(new Date(`${cell.value}T12:00:00`));
    case 'time':
      return formatDayFraction(cell.value);
  }
}
