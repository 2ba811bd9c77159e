import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useFormatCellValue } from '../../hooks/useFormatCellValue';
import { useTranslate } from '../../hooks/useTranslate';
import type { CellValue } from '../formula/formatCellValue';
import { Text } from '../ui/Text';
import { createStyles, RADII } from '../ui/theme';
import { getAlignment, GridCell } from './GridCell';

function SpillGrid({ rows }: { rows: CellValue[][] }): ReactElement {
  const styles = useStyles();
  const formatCellValue = useFormatCellValue();
  const columns = (rows[0] ?? []).map((_, index) => rows.map((row) => row[index] ?? null));

  return (
    <View style={styles.spillFrame}>
      <ScrollView horizontal bounces={false} style={styles.spill}>
        {columns.map((cells, columnIndex) => (
          <View key={columnIndex} accessible style={styles.spillColumn}>
            {cells.map((cell, rowIndex) => (
              <GridCell
                key={rowIndex}
                text={formatCellValue(cell)}
                alignment={getAlignment(cells)}
                color="accent"
                weight="semibold"
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

/** One computed value, or the block of cells that the formula fills. */
export function ResultPanel({ rows }: { rows: CellValue[][] }): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const formatCellValue = useFormatCellValue();
  const cells = rows.flat();

  return (
    <View accessible={cells.length === 1} style={styles.panel}>
      <Text variant="secondary" weight="semibold" color="accent" style={styles.label}>
        {translate('result.example.result')}
      </Text>
      {cells.length > 1 ? (
        <SpillGrid rows={rows} />
      ) : (
        <Text variant="formula" color="accent" style={styles.value}>
          {formatCellValue(cells[0] ?? null) || `(${translate('result.example.empty')})`}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: 16,
    rowGap: 4,
    padding: 8,
    borderRadius: RADII.small,
    backgroundColor: colors.accentSoft,
  },
  label: { padding: 4 },
  value: { flexShrink: 1, paddingHorizontal: 4, fontSize: 19 },
  spillFrame: {
    maxWidth: '100%',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: 6,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  spill: { marginRight: -1, marginBottom: -1 },
  spillColumn: { minWidth: 84 },
}));
