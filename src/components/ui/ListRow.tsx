import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStyles, useColors, type ColorName } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  value?: string;
  color?: ColorName;
  iconColor?: ColorName;
  /** False for a row that acts at once instead of opening something. */
  hasChevron?: boolean;
  isLoading?: boolean;
}

export function ListRow({
  icon,
  label,
  onPress,
  value,
  color,
  iconColor = color ?? 'textSecondary',
  hasChevron = true,
  isLoading = false,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();

  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <Icon name={icon} color={iconColor} />
      <View style={styles.texts}>
        <Text color={color} style={styles.label}>
          {label}
        </Text>
        {value && (
          <Text variant="secondary" color="textSecondary">
            {value}
          </Text>
        )}
      </View>
      {isLoading && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      {hasChevron && !isLoading && <Icon name="chevron-forward" size={16} color="textSecondary" />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  // The value moves below the label when both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  label: { flexShrink: 1 },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
