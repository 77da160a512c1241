import { readFile } from 'node:fs/promises';

import { buildMealItem, type Food, type MealItem, sumMacros } from '@hoopfed/core';
import { invariant } from 'es-toolkit';

import { loadFoodTable } from '../../server/src/foods/foodTable';
import { createBuiltInReader } from '../../server/src/reader/builtInReader';
import { normalizePhoto } from '../../server/src/reader/photo';
import type { PlateReader } from '../../server/src/reader/plateReader';
import type { TryCommand } from './main';

function getFood(foodId: string): Food {
  const food = loadFoodTable().findFood(foodId);
  invariant(food, `foodId ${foodId} is not in the food table`);
  return food;
}

/** Runs a photo file through the server's normalization, reader and food table. */
export async function scanPhotoFile(
  reader: PlateReader,
  path: string,
): Promise<{ items: MealItem[]; durationMs: number }> {
  const bytes = await readFile(path);
  const startMs = performance.now();
  const { photo } = await normalizePhoto(bytes);
  const reading = await reader.readPlate(photo);
  const items = reading.items.map((item) => buildMealItem(getFood(item.foodId), item));
  return { items, durationMs: Math.round(performance.now() - startMs) };
}

/** Maps a photo path to its items and macros. */
export function createCommand(): TryCommand {
  const reader = createBuiltInReader({ foods: loadFoodTable(), workerCount: 1 });
  return {
    async processLine(path) {
      const { items, durationMs } = await scanPhotoFile(reader, path);
      return {
        status: items.length > 0 ? 'scored' : 'failed',
        items: items.map(({ name, grams, alternativeFoodIds }) => ({
          name,
          grams,
          alternatives: alternativeFoodIds.map((foodId) => getFood(foodId).name),
        })),
        ...sumMacros(items),
        ms: durationMs,
      };
    },
    close: () => reader.close(),
  };
}
