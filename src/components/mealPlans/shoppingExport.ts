import {
  type Aisle,
  AISLES,
  formatPurchase,
  getRemainingPurchase,
  type LocalDate,
  type ShoppingItem,
  type Units,
} from '@hoopfed/core';
import { sortBy } from 'es-toolkit';

import { formatDate } from '@/format';
import type { Reminders } from '@/services/reminders';

interface AisleGroup {
  aisle: Aisle;
  items: ShoppingItem[];
}

export interface ReminderExportResult {
  createdCount: number;
  updatedCount: number;
}

/** Returns the aisles that have items, in display order, each sorted by name. */
export function groupByAisle(items: ShoppingItem[]): AisleGroup[] {
  const sortedItems = sortBy(items, ['name']);
  return AISLES.map((aisle) => ({ aisle, items: sortedItems.filter((item) => item.aisle === aisle) })).filter(
    (group) => group.items.length > 0,
  );
}

export function formatListTitle(weekStart: LocalDate): string {
  return `Hoopfed shopping list, week of ${formatDate(weekStart, 'MMM d, yyyy')}`;
}

export function formatListText(weekStart: LocalDate, items: ShoppingItem[], units: Units): string {
  const sections = groupByAisle(items).map((group) => {
    const lines = group.items.map((item) => `• ${item.name}: ${formatPurchase(getRemainingPurchase(item), units)}`);
    return [group.aisle, ...lines].join('\n');
  });
  return [formatListTitle(weekStart), ...sections].join('\n\n');
}

/**
 * Creates one reminder per item. An existing reminder is identified by the item's name and by the list title in its
 * notes, so a repeated export, even from another phone, only updates changed amounts.
 */
export async function exportToReminders(
  reminders: Reminders,
  items: ShoppingItem[],
  units: Units,
): Promise<ReminderExportResult> {
  const storedReminders = await reminders.listReminders();
  const result = { createdCount: 0, updatedCount: 0 };
  for (const item of groupByAisle(items).flatMap((group) => group.items)) {
    const listTitle = formatListTitle(item.weekStart);
    const reminder = {
      title: item.name,
      notes: `${formatPurchase(getRemainingPurchase(item), units)} · ${item.aisle}\n${listTitle}`,
    };
    const storedReminder = storedReminders.find(({ title, notes }) => title === item.name && notes.includes(listTitle));
    if (!storedReminder) {
      await reminders.createReminder(reminder);
      result.createdCount += 1;
    } else if (!storedReminder.notes.startsWith(reminder.notes)) {
      await reminders.updateReminder(storedReminder.id, reminder);
      result.updatedCount += 1;
    }
  }
  return result;
}
