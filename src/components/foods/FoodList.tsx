import { buildMealItem, type Food, formatItemAmount, type MealItem } from '@hoopfed/core';
import type { ReactElement } from 'react';

import { GroupLabel, Icon, type IconName, ListGroup, ListRow } from '@/components/ui';
import { useProfile } from '@/store/hooks';

import { FoodIcon } from './FoodIcon';

/** What a tap on a food does. */
export interface FoodAction {
  icon: IconName;
  /** Builds the item that a row shows and selects. Defaults to the food's usual portion. */
  buildItem?(food: Food): MealItem;
  onSelect(item: MealItem): void;
}

interface FoodListProps {
  label?: string;
  foods: Food[];
  action: FoodAction;
}

export function FoodList({ label, foods, action }: FoodListProps): ReactElement | null {
  const { units } = useProfile();
  const { icon, buildItem = buildMealItem, onSelect } = action;
  const items = foods.map((food) => buildItem(food));
  if (items.length === 0) return null;
  return (
    <>
      {label ? <GroupLabel text={label} /> : null}
      <ListGroup>
        {items.map((item) => (
          <ListRow
            key={item.foodId}
            title={item.name}
            subtitle={formatItemAmount(item, units)}
            label={`${item.name}, ${formatItemAmount(item, units)}`}
            leading={<FoodIcon food={item} />}
            trailing={<Icon name={icon} color="brand" />}
            onPress={() => onSelect(item)}
          />
        ))}
      </ListGroup>
    </>
  );
}
