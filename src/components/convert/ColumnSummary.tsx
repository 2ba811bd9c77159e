import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTranslate } from '../../hooks/useTranslate';
import { openSheetChanged } from '../../redux/convertSlice';
import { selectHeaderRow } from '../../redux/draftSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { ColumnChip } from '../columns/ColumnChip';
import { assignColumnLetters } from '../columns/columnLetters';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

/** About two rows of chips fit with one chip for each 78 points of window width. */
const WINDOW_WIDTH_PER_CHIP = 78;

/** The remembered name-to-letter mapping. */
export const ColumnSummary = memo(function ColumnSummary() {
  const styles = useStyles();
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const headerRow = useAppSelector(selectHeaderRow);
  const { width, fontScale } = useWindowDimensions();
  if (!headerRow) return null;

  const columns = assignColumnLetters(headerRow).filter((column) => column.name);
  const visibleColumns = columns.slice(0, Math.floor(width / fontScale / WINDOW_WIDTH_PER_CHIP));
  const hiddenCount = columns.length - visibleColumns.length;
  const mapping = visibleColumns.map(({ letter, name }) => `${letter} ${name}`).join(', ');

  return (
    <Touchable
      aria-label={translate('convert.columns.edit', { mapping })}
      onPress={() => dispatch(openSheetChanged('columns'))}
      style={styles.summary}
    >
      <View style={styles.chips}>
        {visibleColumns.map((column) => (
          <ColumnChip key={column.letter} {...column} />
        ))}
        {hiddenCount > 0 && (
          <Text variant="label" color="textSecondary">
            +{hiddenCount}
          </Text>
        )}
      </View>
      <Icon name="create-outline" size={18} color="accent" />
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
}));
