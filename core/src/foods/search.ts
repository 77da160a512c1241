import MiniSearch from 'minisearch';

import type { Food } from './schema';

export function createFoodSearch(foods: readonly Food[]): (query: string, limit: number) => Food[] {
  const labels = foods.flatMap((food) => [food.name, ...food.aliases].map((text) => ({ food, text })));
  const index = new MiniSearch({ fields: ['text'], searchOptions: { prefix: true, fuzzy: 0.2 } });
  index.addAll(labels.map(({ text }, id) => ({ id, text })));
  return (query, limit) => [...new Set(index.search(query).map((result) => labels[result.id].food))].slice(0, limit);
}
