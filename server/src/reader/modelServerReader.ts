import { LIMITS, MAX_ALTERNATIVE_COUNT, type MealItemInput } from '@hoopfed/core';
import { groupBy, sumBy } from 'es-toolkit';
import { z } from 'zod';

import type { FoodTable } from '../foods/foodTable';
import type { ModelServer } from '../modelServer/client';
import type { PlateReader, PlateReading } from './plateReader';

const MAX_REPLY_TOKENS = 700;
const MAX_ITEM_COUNT = 8;

const PROMPT = [
  'List each food and drink in this meal photo, largest first.',
  'Use short, plain US English names, such as "grilled chicken breast" or "white rice".',
  'A composed dish, such as a burger or a burrito, is one item. Leave out garnishes.',
  'For each item give its estimated weight in grams, the position of its center as percentages of the',
  "photo's width and height from the top left corner, and whether you are unsure what it is.",
  'If the photo shows no food, return no items.',
  `Add one tip of at most ${LIMITS.tipLength} characters that tells a basketball player what to add to the next meal.`,
  'Never suggest eating less or skipping a food.',
].join(' ');

const percentSchema = z.int().min(0).max(100);
const replyItemSchema = z.object({
  name: z.string().max(LIMITS.textLength),
  grams: z.int().min(1).max(LIMITS.itemGrams),
  xPercent: percentSchema,
  yPercent: percentSchema,
  isUncertain: z.boolean(),
});
const replySchema = z.object({ items: z.array(replyItemSchema).max(MAX_ITEM_COUNT), tip: z.string() });

interface ModelServerReaderOptions {
  modelServer: ModelServer;
  foods: FoodTable;
  fallback: PlateReader;
}

/** Returns null when the food search has no match for the item's name. */
function resolveItem(replyItem: z.infer<typeof replyItemSchema>, foods: FoodTable): MealItemInput | null {
  const [food, ...alternatives] = foods.searchFoods(replyItem.name, 1 + MAX_ALTERNATIVE_COUNT);
  if (!food) return null;
  return {
    foodId: food.id,
    grams: replyItem.grams,
    alternativeFoodIds: alternatives.map((alternative) => alternative.id),
    labelPosition: { x: replyItem.xPercent / 100, y: replyItem.yPercent / 100 },
    isUncertain: replyItem.isUncertain,
  };
}

function mergeDuplicateItems(items: MealItemInput[]): MealItemInput[] {
  return Object.values(groupBy(items, (item) => item.foodId)).map((duplicates) => {
    const totalGrams = sumBy(duplicates, (item) => item.grams);
    return { ...duplicates[0], grams: Math.min(totalGrams, LIMITS.itemGrams) };
  });
}

/**
 * Reads plates with the operator's vision model. `fallback` answers when the request fails or when none of the
 * reply's names is in the food table.
 */
export function createModelServerReader({ modelServer, foods, fallback }: ModelServerReaderOptions): PlateReader {
  async function readPlate(photo: Buffer): Promise<PlateReading> {
    const reply = await modelServer
      .requestJson({ schemaName: 'plate', schema: replySchema, prompt: PROMPT, photo, maxTokens: MAX_REPLY_TOKENS })
      .catch(() => null);
    if (!reply) return fallback.readPlate(photo);
    if (reply.items.length === 0) return { items: [] };

    const items = reply.items.flatMap((replyItem) => resolveItem(replyItem, foods) ?? []);
    if (items.length === 0) return fallback.readPlate(photo);
    return { items: mergeDuplicateItems(items), suggestedTip: reply.tip.trim() || undefined };
  }

  return { readPlate, close: () => fallback.close() };
}
