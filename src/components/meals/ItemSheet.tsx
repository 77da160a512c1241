import { formatInlineFoodName, type ItemEdit, type MealItem, replaceItemFood } from '@hoopfed/core';
import { type ReactElement, useState } from 'react';

import { FoodIcon } from '@/components/foods/FoodIcon';
import { type FoodAction, FoodList } from '@/components/foods/FoodList';
import { FoodSearchField, FoodSearchResults } from '@/components/foods/FoodSearch';
import { Icon, RowCard, Sheet, Text } from '@/components/ui';
import { formatInteger } from '@/format';

import { AmountForm } from './AmountForm';
import { useFoodCatalog } from '../foods/useFoodCatalog';

interface ItemSheetProps {
  items: MealItem[];
  index: number;
  /** False for the only item of a saved meal, which cannot be empty. */
  isRemovable: boolean;
  onEdit(edit: ItemEdit): void;
  onClose(): void;
}

/** Replaces, resizes or removes one item. Renders nothing if a sync has removed the item at `index`. */
export function ItemSheet({ items, index, isRemovable, onEdit, onClose }: ItemSheetProps): ReactElement | null {
  const catalog = useFoodCatalog();
  const [query, setQuery] = useState('');
  // Hides the alternatives, so that the amount field and its Save button fit above the keyboard.
  const [isTypingAmount, setIsTypingAmount] = useState(false);
  const item = items.at(index);
  if (!item) return null;

  function submitEdit(edit: ItemEdit): void {
    onEdit(edit);
    onClose();
  }

  const alternatives = catalog?.listFoods(item.alternativeFoodIds) ?? [];
  const isSearching = query.trim() !== '';
  const replaceAction: FoodAction = {
    icon: 'swap-horizontal',
    buildItem: (food) => replaceItemFood(item, food),
    onSelect: (replacement) => submitEdit({ type: 'replace', index, item: replacement }),
  };

  return (
    <Sheet
      title={item.name}
      isFullHeight={isSearching}
      onClose={onClose}
      header={<FoodSearchField placeholder="Swap for another food" query={query} onChange={setQuery} />}
    >
      {isSearching ? (
        <FoodSearchResults query={query} action={replaceAction} />
      ) : (
        <>
          {!isTypingAmount && item.isUncertain && (
            <RowCard
              title={`Yes, it’s ${formatInlineFoodName(item.name)}`}
              leading={<FoodIcon food={item} />}
              trailing={<Icon name="check" color="good" />}
              onPress={() => submitEdit({ type: 'confirm', index })}
            />
          )}
          {!isTypingAmount && <FoodList label="Or was it" foods={alternatives} action={replaceAction} />}
          <AmountForm
            item={item}
            onFocus={() => setIsTypingAmount(true)}
            onSubmit={(grams) => submitEdit({ type: 'resize', index, grams })}
          />
          <Text variant="caption" color="muted" align="center">
            {formatInteger(item.kcal)} kcal · {formatInteger(item.proteinG)} g protein · {formatInteger(item.carbsG)} g
            carbs · {formatInteger(item.fatG)} g fat
          </Text>
          {isRemovable && (
            <RowCard
              title="Remove from this meal"
              titleColor="error"
              trailing={<Icon name="trash-can-outline" color="error" />}
              onPress={() => submitEdit({ type: 'remove', index })}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
