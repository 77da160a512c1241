import type { ReactElement } from 'react';

import { Icon, Row, Text, Touchable } from '@/components/ui';
import type { BillingPlan } from '@/services/billing';
import { createStyleHook, RADIUS, SPACING } from '@/theme';

const PERIOD_TITLES = { month: 'Monthly', year: 'Yearly' };

interface PlanOptionProps {
  plan: BillingPlan;
  isSelected: boolean;
  onSelect(): void;
}

export function PlanOption({ plan, isSelected, onSelect }: PlanOptionProps): ReactElement {
  const styles = useStyles();
  const title = PERIOD_TITLES[plan.period];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${title}, ${plan.localizedPrice} a ${plan.period}`}
      onPress={() => onSelect()}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Row isSpread>
        <Text variant="strong">{title}</Text>
        <Icon name={isSelected ? 'check-circle' : 'circle-outline'} color={isSelected ? 'brandFill' : 'muted'} />
      </Row>
      <Text variant="title">{plan.localizedPrice}</Text>
      <Text variant="caption" color="muted">
        Billed every {plan.period}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  option: {
    flex: 1,
    padding: SPACING.gutter,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brandFill, backgroundColor: colors.brandTint },
}));
