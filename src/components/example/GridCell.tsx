import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { CellValue } from '../formula/formatCellValue';
import { Text } from '../ui/Text';
import { useColors, type ColorName } from '../ui/theme';

const ROW_HEIGHT = 29;
const MAX_FONT_SCALE = 2;

type Alignment = 'left' | 'center' | 'right';

/** A spreadsheet aligns numbers and dates to the right. The header follows its column. */
export function getAlignment(cells: (CellValue | undefined)[]): Alignment {
  const lastType = cells.findLast(Boolean)?.type ?? 'text';
  return lastType === 'text' || lastType === 'boolean' ? 'left' : 'right';
}

interface GridCellProps extends Pick<ComponentProps<typeof Text>, 'color' | 'weight'> {
  text: string;
  alignment: Alignment;
  background?: ColorName;
  /** A column letter or a row number. */
  isCoordinate?: boolean;
}

/** All cells have one height, so that the rows of separately laid out columns line up. */
export function GridCell({
  text,
  alignment,
  color,
  weight,
  background,
  isCoordinate = false,
}: GridCellProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();

  return (
    <View
      style={{
        height: Math.round(ROW_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE)),
        justifyContent: 'center',
        paddingHorizontal: 8,
        borderRightWidth: 1,
        borderBottomWidth: 1,
        borderColor: colors.border,
        backgroundColor: background && colors[background],
      }}
    >
      <Text
        variant={isCoordinate ? 'caption' : 'label'}
        color={color}
        weight={isCoordinate ? 'semibold' : (weight ?? 'regular')}
        numberOfLines={1}
        style={{ textAlign: alignment, fontVariant: ['tabular-nums'] }}
      >
        {text}
      </Text>
    </View>
  );
}
