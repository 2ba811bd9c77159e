import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useFormatCellValue } from '../../hooks/useFormatCellValue';
import { useTranslate } from '../../hooks/useTranslate';
import type { CellValue } from '../formula/formatCellValue';
import { createStyles, getReferenceTone } from '../ui/theme';
import type { Grid, GridColumn } from './buildGrids';
import { getAlignment, GridCell } from './GridCell';

function RowNumbers({ rowNumbers }: { rowNumbers: number[] }): ReactElement {
  return (
    <View aria-hidden>
      {['', ...rowNumbers.map(String)].map((text) => (
        <GridCell
          key={text}
          text={text}
          alignment="center"
          color="textSecondary"
          background="surfaceMuted"
          isCoordinate
        />
      ))}
    </View>
  );
}

interface DataColumnProps {
  column: GridColumn;
  startsWithHeader: boolean;
}

function DataColumn({ column, startsWithHeader }: DataColumnProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const texts = column.cells.map(useFormatCellValue());
  const tone = column.colorIndex === null ? null : getReferenceTone(column.colorIndex);
  const alignment = getAlignment(column.cells);

  const name = translate('result.example.column', { letter: column.letter });
  const spokenTexts = texts.map((text) => text || translate('result.example.empty'));

  return (
    <View accessible aria-label={`${name}: ${spokenTexts.join('; ')}`} style={styles.dataColumn}>
      <GridCell
        text={column.letter}
        alignment="center"
        color={tone ?? 'textSecondary'}
        background={tone ? `${tone}Soft` : 'surfaceMuted'}
        isCoordinate
      />
      {texts.map((text, index) => {
        const isHeader = startsWithHeader && index === 0;

        return (
          <GridCell
            key={index}
            text={text}
            alignment={alignment}
            color={isHeader && tone ? tone : 'text'}
            weight={isHeader ? 'semibold' : 'regular'}
          />
        );
      })}
    </View>
  );
}

function FilledColumn({ cells }: { cells: (CellValue | undefined)[] }): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const formatCellValue = useFormatCellValue();
  const title = translate('result.example.result');
  const spokenTexts = cells
    .filter((cell) => cell !== undefined)
    .map((cell) => formatCellValue(cell) || translate('result.example.empty'));

  return (
    <View accessible aria-label={`${title}: ${spokenTexts.join('; ')}`} style={styles.filledColumn}>
      <GridCell text={title} alignment="center" color="onAccent" background="accent" isCoordinate />
      {cells.map((cell, index) => (
        <GridCell
          key={index}
          text={formatCellValue(cell ?? null)}
          alignment={getAlignment(cells)}
          color="accent"
          weight="semibold"
          background={cell === undefined ? undefined : 'accentSoft'}
        />
      ))}
    </View>
  );
}

interface SheetGridProps {
  grid: Grid;
  hasHeaderRow: boolean;
}

/** The row numbers and the result stay in view while wide data scrolls between them. */
export function SheetGrid({ grid, hasHeaderRow }: SheetGridProps): ReactElement {
  const styles = useStyles();
  const startsWithHeader = hasHeaderRow && grid.rowNumbers[0] === 1;

  return (
    <View style={styles.frame}>
      <View style={styles.grid}>
        <RowNumbers rowNumbers={grid.rowNumbers} />
        <ScrollView
          horizontal
          persistentScrollbar
          bounces={false}
          style={styles.data}
          contentContainerStyle={styles.dataContent}
        >
          {grid.columns.map((column) => (
            <DataColumn key={column.letter} column={column} startsWithHeader={startsWithHeader} />
          ))}
        </ScrollView>
        {grid.filledCells && <FilledColumn cells={grid.filledCells} />}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { overflow: 'hidden', borderWidth: 1, borderRadius: 8, borderColor: colors.border },
  // The negative margins hide the outer borders of the last cells under the frame.
  grid: { flexDirection: 'row', marginRight: -1, marginBottom: -1 },
  data: { flex: 1 },
  dataContent: { flexGrow: 1 },
  dataColumn: { flexGrow: 1, minWidth: 44 },
  filledColumn: { minWidth: '26%', maxWidth: '50%' },
}));
