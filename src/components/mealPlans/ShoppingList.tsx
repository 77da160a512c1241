import type { MealPlan, ShoppingItem } from '@hoopfed/core';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, GroupLabel, HeroCard, ListGroup, ProgressBar, Row, Text } from '@/components/ui';
import { formatDate } from '@/format';
import { useProfile } from '@/store/hooks';

import { formatRemainingDays } from './mealDisplay';
import { groupByAisle } from './shoppingExport';
import { ShoppingRow } from './ShoppingRow';

interface ShoppingListProps {
  plan: MealPlan;
  items: ShoppingItem[];
}

export function ShoppingList({ plan, items }: ShoppingListProps): ReactElement {
  const { units } = useProfile();
  return (
    <>
      <ShoppingProgress plan={plan} items={items.filter((item) => !item.isPantry)} />
      {groupByAisle(items).map((group) => (
        <Fragment key={group.aisle}>
          <GroupLabel
            text={group.aisle}
            trailing={
              <Text variant="caption" color="muted">
                {countCheckedItems(group.items)} of {group.items.length}
              </Text>
            }
          />
          {group.items[0].isPantry && (
            <Text variant="caption" color="muted" style={styles.note}>
              These last for weeks, so they aren’t in the estimate. Check off what you already have.
            </Text>
          )}
          <ListGroup>
            {group.items.map((item) => (
              <ShoppingRow key={item.id} item={item} currency={plan.currency} units={units} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
      <Text variant="caption" color="muted" style={styles.note}>
        All prices are estimates. {plan.storeMessage}
      </Text>
    </>
  );
}

function countCheckedItems(items: ShoppingItem[]): number {
  return items.filter((item) => item.checked).length;
}

function ShoppingProgress({ plan, items }: ShoppingListProps): ReactElement {
  const checkedCount = countCheckedItems(items);
  const isComplete = checkedCount === items.length;
  const color = isComplete ? 'good' : 'brandFill';
  const progressText = `${checkedCount} of ${items.length} in the cart`;
  return (
    <HeroCard stripeColor={color}>
      <Row isSpread>
        <Text role="heading" aria-level={2} variant="title">
          {isComplete ? 'All stocked up' : progressText}
        </Text>
        <Badge
          text={
            plan.shoppingDay > 0
              ? formatRemainingDays(plan.shoppingDay)
              : `Week of ${formatDate(plan.weekStart, 'MMM d')}`
          }
          tone={isComplete ? 'good' : 'brand'}
        />
      </Row>
      <ProgressBar label={progressText} fraction={isComplete ? 1 : checkedCount / items.length} color={color} />
      <Text variant="caption" color={plan.isOverBudget ? 'fair' : 'muted'}>
        {plan.budgetMessage}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 4 },
});
