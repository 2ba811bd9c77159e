import { formatCellValue, type CellValue } from '../components/formula/formatCellValue';
import { useFormatter } from './useFormatter';
import { useTranslate } from './useTranslate';

export function useFormatCellValue(): (cell: CellValue) => string {
  const formatter = useFormatter();
  const translate = useTranslate();

  return (cell) => formatCellValue(cell, formatter, translate);
}
