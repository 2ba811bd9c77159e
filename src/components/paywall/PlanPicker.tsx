import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../hooks/useTranslate';
import type { Plan } from '../../services/BillingService';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStyles, RADII } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

/** What a yearly plan saves against 12 months of the monthly one, rounded down to a whole percent. */
function getSavingsPercent(plan: Plan, plans: Plan[]): number {
  const monthlyPlan = plans.find(({ period }) => period === 'month');
  if (plan.period !== 'year' || !monthlyPlan) return 0;
  return Math.floor(100 - (100 * plan.price) / (12 * monthlyPlan.price));
}

interface PlanPickerProps {
  plans: Plan[];
  selectedPlan: Plan;
  isDisabled: boolean;
  onSelect: (planId: string) => void;
}

export function PlanPicker({
  plans,
  selectedPlan,
  isDisabled,
  onSelect,
}: PlanPickerProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();

  return (
    <View role="radiogroup" style={styles.group}>
      {plans.map((plan) => {
        const isSelected = plan.id === selectedPlan.id;
        const percent = getSavingsPercent(plan, plans);

        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(plan.id)}
            style={[styles.plan, isSelected && styles.selectedPlan]}
          >
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'accent' : 'textSecondary'}
            />
            <View style={styles.texts}>
              <View style={styles.name}>
                <Text weight="semibold">{translate(`paywall.plans.${plan.period}.name`)}</Text>
                {percent > 0 && (
                  <Badge tone="accent" label={translate('paywall.savings', { percent })} />
                )}
              </View>
              <Text variant="subheading">{plan.formattedPrice}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  group: { gap: 8 },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 54,
    paddingHorizontal: 15,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The padding makes up for the thicker border, so that the content does not move.
  selectedPlan: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  // With large text, the price moves below the name.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  name: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
}));
