import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ListSection } from './ListSection';
import { Text } from './Text';
import { createStyles } from './theme';
import { Touchable } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  /** A sample in the monospace font. */
  sample?: string;
}

interface OptionListProps<Value extends string> {
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  footnote?: string;
}

export function OptionList<Value extends string>({
  options,
  selectedValue,
  onSelect,
  footnote,
}: OptionListProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <ListSection role="radiogroup" footnote={footnote}>
      {options.map(({ value, label, sample }) => {
        const isSelected = value === selectedValue;

        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={styles.option}
            pressedStyle={styles.pressed}
          >
            <View style={styles.texts}>
              <Text weight={isSelected ? 'semibold' : 'regular'}>{label}</Text>
              {sample && (
                <Text variant="code" color="textSecondary">
                  {sample}
                </Text>
              )}
            </View>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'accent' : 'textSecondary'}
            />
          </Touchable>
        );
      })}
    </ListSection>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
