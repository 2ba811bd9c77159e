import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { createStyles, useColors, type Tone } from './theme';

const CELL_COUNT = 9;
const CENTER_CELL_INDEX = 4;
const CELL_WIDTH = 62;
const CELL_GAP = 6;

interface CellGridIllustrationProps {
  /** The content of the selected cell, such as "=" or "#REF!". */
  text: string;
  tone?: Tone;
}

export function CellGridIllustration({
  text,
  tone = 'accent',
}: CellGridIllustrationProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();

  return (
    <View aria-hidden style={styles.grid}>
      {Array.from({ length: CELL_COUNT }, (_, index) =>
        index === CENTER_CELL_INDEX ? (
          <View key={index} style={[styles.cell, styles.selected, { borderColor: colors[tone] }]}>
            <Text
              variant={text.length === 1 ? 'formula' : 'code'}
              color={tone}
              allowFontScaling={false}
            >
              {text}
            </Text>
          </View>
        ) : (
          <View key={index} style={styles.cell} />
        ),
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // The extra point absorbs pixel rounding, which would wrap the third cell.
  grid: {
    width: 3 * CELL_WIDTH + 2 * CELL_GAP + 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: CELL_GAP,
  },
  cell: {
    width: CELL_WIDTH,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { borderWidth: 2, backgroundColor: colors.surface },
}));
