import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatCellValue } from '../../hooks/useFormatCellValue';
import { useTranslate } from '../../hooks/useTranslate';
import type { Step } from '../../services/api/schema';
import { Text } from '../ui/Text';
import { createStyles, RADII } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface StepCardProps {
  step: Step;
  partText: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function StepCard({ step, partText, isSelected, onSelect }: StepCardProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const formatCellValue = useFormatCellValue();
  const { order, text, exampleValue } = step;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}
      pressedStyle={styles.pressedCard}
    >
      <View style={[styles.number, isSelected && styles.selectedNumber]}>
        <Text
          variant="label"
          color={isSelected ? 'onAccent' : 'accent'}
          maxFontSizeMultiplier={1.3}
        >
          {order}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="code" numberOfLines={3} style={styles.part}>
          {partText}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {text}
        </Text>
        {exampleValue && (
          <View style={styles.example}>
            <Text variant="caption" color="textSecondary">
              {translate('explanation.inExample')}
            </Text>
            <View style={styles.value}>
              <Text variant="code">
                {formatCellValue(exampleValue) || translate('result.example.empty')}
              </Text>
            </View>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    gap: 12,
    padding: 14,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent },
  pressedCard: { backgroundColor: colors.surfaceMuted },
  number: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSoft,
  },
  selectedNumber: { backgroundColor: colors.accent },
  texts: { flex: 1, gap: 4, paddingTop: 3 },
  part: { fontSize: 14 },
  example: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: 2 },
  value: {
    flexShrink: 1,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: 6,
    backgroundColor: colors.surfaceMuted,
  },
}));
