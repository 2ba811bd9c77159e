import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../hooks/useTranslate';
import type { Example, Placement } from '../../services/api/schema';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { buildGrids } from './buildGrids';
import { ResultPanel } from './ResultPanel';
import { SheetGrid } from './SheetGrid';

interface ExampleCardProps {
  example: Example;
  placement: Placement;
}

export function ExampleCard({ example, placement }: ExampleCardProps): ReactElement {
  const translate = useTranslate();
  const grids = buildGrids(example, placement);
  const isResultInGrid = grids.some((grid) => grid.filledCells !== null);

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="secondary" weight="semibold">
        {translate('result.example.title')}
      </Text>
      {grids.map((grid) => (
        <View key={grid.sheetName ?? ''} style={styles.sheet}>
          {grid.sheetName !== null && (
            <View style={styles.sheetName}>
              <Icon name="grid-outline" size={14} color="textSecondary" />
              <Text variant="label" color="textSecondary" style={styles.sheetNameText}>
                {grid.sheetName}
              </Text>
            </View>
          )}
          <SheetGrid grid={grid} hasHeaderRow={example.hasHeaderRow} />
        </View>
      ))}
      {!isResultInGrid && <ResultPanel rows={example.resultRows} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
  sheet: { gap: 6 },
  sheetName: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
  sheetNameText: { flex: 1 },
});
