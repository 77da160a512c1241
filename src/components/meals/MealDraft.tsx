import { type ItemEdit, type MealItem, sumNutrients } from '@hoopfed/core';
import { type ReactElement, useState } from 'react';

import { GroupLabel, ListGroup } from '@/components/ui';

import { ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';
import { MacroColumns } from './MacroColumns';

/** The items of a meal that has not been logged yet. */
export function MealDraft({ items, onEdit }: { items: MealItem[]; onEdit(edit: ItemEdit): void }): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  return (
    <>
      <GroupLabel text="On the plate" />
      <ListGroup>
        {items.map((item, index) => (
          <ItemRow key={index} item={item} index={index} onEdit={onEdit} onOpen={() => setSelectedIndex(index)} />
        ))}
      </ListGroup>
      <MacroColumns macros={sumNutrients(items)} />
      {selectedIndex !== null && (
        <ItemSheet
          items={items}
          index={selectedIndex}
          isRemovable
          onEdit={onEdit}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </>
  );
}
