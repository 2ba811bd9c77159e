import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Option } from './OptionList';
import { Text } from './Text';
import { createStyles, RADII } from './theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;

        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                weight="semibold"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flex: 1, paddingVertical: 4 },
  thumb: {
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.small,
  },
  selectedThumb: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)',
  },
  label: { fontSize: 15 },
}));
