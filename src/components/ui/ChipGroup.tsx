import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Option } from './OptionList';
import { Text } from './Text';
import { createStyles, RADII } from './theme';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value extends string> {
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A compact single choice among short labels. */
export function ChipGroup<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" style={styles.group}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;

        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <Text variant="secondary" weight="semibold" color={isSelected ? 'onAccent' : 'text'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceMuted,
  },
  selectedChip: { backgroundColor: colors.accent },
}));
