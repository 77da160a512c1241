import { createFoodSearch, type Food, foodSchema } from '@hoopfed/core';
import { useQuery } from '@tanstack/react-query';
import { noop, once } from 'es-toolkit';
import { z } from 'zod';

import { usePlayerState, usePlayerStore } from '@/store/hooks';
import type { PlayerStore } from '@/store/playerStore';

const STORAGE_KEY = 'foodCatalog';
const ONCE_PER_LAUNCH = { staleTime: Infinity, gcTime: Infinity, structuralSharing: false };

interface FoodCatalog {
  findFood(id: string): Food | undefined;
  /** Omits the ids that the catalog does not contain. */
  listFoods(ids: readonly string[]): Food[];
  /** The first call builds the search index. */
  searchFoods(query: string, limit: number): Food[];
}

function createFoodCatalog(foods: Food[]): FoodCatalog {
  const foodsById = new Map(foods.map((food) => [food.id, food]));
  const getSearch = once(() => createFoodSearch(foods));
  return {
    findFood: (id) => foodsById.get(id),
    listFoods: (ids) => ids.flatMap((id) => foodsById.get(id) ?? []),
    searchFoods: (query, limit) => getSearch()(query, limit),
  };
}

async function loadStoredCatalog(store: PlayerStore): Promise<FoodCatalog | null> {
  const [storedValue] = await store.storage.readValues([STORAGE_KEY]);
  const { data: foods } = z.array(foodSchema).safeParse(storedValue);
  return foods ? createFoodCatalog(foods) : null;
}

async function downloadCatalog(store: PlayerStore): Promise<FoodCatalog> {
  const foods = await store.sendRequest<Food[]>({ method: 'GET', path: '/foods/catalog' });
  // With full storage, the catalog still works from memory until the app closes.
  await store.storage.writeValues({ [STORAGE_KEY]: foods }).catch(noop);
  return createFoodCatalog(foods);
}

/** Downloads and stores the catalog once per launch. A failed download runs again when the connection returns. */
export function usePrefetchFoodCatalog(): FoodCatalog | undefined {
  const store = usePlayerStore();
  const isOffline = usePlayerState((state) => state.isOffline);
  return useQuery({
    ...ONCE_PER_LAUNCH,
    queryKey: ['foodCatalog', 'downloaded'],
    queryFn: () => downloadCatalog(store),
    enabled: !isOffline,
  }).data;
}

/** Returns the everyday foods, from storage until the download finishes. Null while neither has loaded. */
export function useFoodCatalog(): FoodCatalog | null {
  const store = usePlayerStore();
  const downloadedCatalog = usePrefetchFoodCatalog();
  const { data: storedCatalog } = useQuery({
    ...ONCE_PER_LAUNCH,
    queryKey: ['foodCatalog', 'stored'],
    queryFn: () => loadStoredCatalog(store),
    enabled: !downloadedCatalog,
  });
  return downloadedCatalog ?? storedCatalog ?? null;
}
