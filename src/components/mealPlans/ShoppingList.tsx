import {
  type Currency,
  formatIngredientAmount,
  formatMoney,
  formatPurchase,
  getRemainingPurchase,
  type MealPlan,
  type ShoppingItem,
  type Units,
} from '@hoopfed/core';
import { compact } from 'es-toolkit';
import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  GroupLabel,
  HeroCard,
  Icon,
  ListGroup,
  ProgressBar,
  Row,
  showErrorToast,
  Text,
  Touchable,
} from '@/components/ui';
import { formatDate } from '@/format';
import { playTapHaptic } from '@/haptics';
import { setShoppingItemChecked } from '@/store/actions/mealPlans';
import { usePlayerStore, useProfile } from '@/store/hooks';
import { SPACING } from '@/theme';

import { formatRemainingDays } from './mealDisplay';
import { groupByAisle } from './shoppingExport';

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

/** Adds the amount that the week uses to a partly used pack: "1 bag (170 g) · you’ll use 80 g". */
function formatItemAmounts({ purchase, required }: ShoppingItem, units: Units): string {
  const purchaseText = formatPurchase(purchase, units);
  if (purchase.packName === null) return `Buy ${purchaseText}`;
  if (required.qty === purchase.packCount * purchase.packQty) return purchaseText;
  return `${purchaseText} · you’ll use ${formatIngredientAmount(required, units)}`;
}

/** Returns null unless a change of the plan has raised the amount of an item that was checked. */
function formatIncreaseNote(item: ShoppingItem, units: Units): string | null {
  if (item.checked || item.ownedPackCount === 0) return null;
  return `Your plan changed. Still to get: ${formatPurchase(getRemainingPurchase(item), units)}`;
}

interface ShoppingRowProps {
  item: ShoppingItem;
  currency: Currency;
  units: Units;
}

/** Memoized, so that checking one item does not re-render the other rows. */
const ShoppingRow = memo(function ShoppingRow({ item, currency, units }: ShoppingRowProps): ReactElement {
  const store = usePlayerStore();
  const { name, checked, estCost } = item;
  const amountText = formatItemAmounts(item, units);
  const increaseNote = formatIncreaseNote(item, units);
  const costText = estCost === null ? null : formatMoney(estCost, currency);

  function toggleItem(): void {
    playTapHaptic();
    setShoppingItemChecked(store, item.id, !checked).catch(showErrorToast);
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={compact([name, amountText, costText && `about ${costText}`, increaseNote]).join(', ')}
      onPress={toggleItem}
      style={styles.row}
    >
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={checked ? 'good' : 'muted'}
        size={26}
      />
      <View style={styles.rowText}>
        <Text variant="strong" color={checked ? 'muted' : 'ink'} style={checked && styles.checkedName}>
          {name}
        </Text>
        <Text variant="caption" color="muted">
          {amountText}
        </Text>
        {increaseNote !== null && (
          <Text variant="captionStrong" color="fair">
            {increaseNote}
          </Text>
        )}
      </View>
      {costText !== null && (
        <Text variant="caption" color="muted">
          ≈ {costText}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  note: { paddingHorizontal: 4 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
  },
  rowText: { flex: 1 },
  checkedName: { textDecorationLine: 'line-through' },
});
