import {
  type Currency,
  formatIngredientAmount,
  formatMoney,
  formatPurchase,
  getRemainingPurchase,
  type ShoppingItem,
  type Units,
} from '@hoopfed/core';
import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, showErrorToast, Text, Touchable } from '@/components/ui';
import { playTapHaptic } from '@/haptics';
import { setShoppingItemChecked } from '@/store/actions/mealPlans';
import { usePlayerStore } from '@/store/hooks';
import { SPACING } from '@/theme';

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
export const ShoppingRow = memo(function ShoppingRow({ item, currency, units }: ShoppingRowProps): ReactElement {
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
