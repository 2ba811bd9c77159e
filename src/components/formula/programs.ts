import type { ExcelVersion, Target } from '../../services/api/schema';

export const TARGET_NAMES: Record<Target, string> = {
  excel: 'Excel',
  sheets: 'Sheets',
  numbers: 'Numbers',
};

export function getExcelVersionName(version: ExcelVersion): string {
  return version === '365' ? 'Microsoft 365' : `Excel ${version}`;
}
