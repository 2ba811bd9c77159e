import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../hooks/useTranslate';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import type { NamedColumn } from './columnLetters';

export function ColumnChip({ letter, name }: NamedColumn): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();

  return (
    <View accessible style={styles.chip}>
      <Text variant="label" color="accent" style={styles.letter}>
        {letter}
      </Text>
      <Text
        variant="label"
        weight={name ? 'medium' : 'regular'}
        color={name ? 'text' : 'textSecondary'}
        numberOfLines={1}
        style={styles.name}
      >
        {name || translate('convert.columns.emptyName')}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.border,
  },
  letter: { paddingHorizontal: 8, paddingVertical: 4, backgroundColor: colors.accentSoft },
  name: { flexShrink: 1, paddingHorizontal: 8, paddingVertical: 4 },
}));
