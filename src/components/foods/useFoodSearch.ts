import type { Food } from '@hoopfed/core';
import { useQuery } from '@tanstack/react-query';
import { delay, uniqBy } from 'es-toolkit';
import { useDeferredValue, useMemo } from 'react';

import { useFoodCatalog } from '@/components/foods/useFoodCatalog';
import { usePlayerStore } from '@/store/hooks';

const CATALOG_RESULT_COUNT = 15;
const MAX_RESULT_COUNT = 30;
const DEBOUNCE_DELAY_MS = 300;

interface FoodSearch {
  foods: Food[];
  serverStatus: 'pending' | 'success' | 'error';
}

/** Searches the phone's catalog at once. The server's results are appended, so no visible row moves. */
export function useFoodSearch(query: string): FoodSearch {
  const store = usePlayerStore();
  const catalog = useFoodCatalog();
  const deferredQuery = useDeferredValue(query);
  const catalogFoods = useMemo(
    () => catalog?.searchFoods(deferredQuery, CATALOG_RESULT_COUNT) ?? [],
    [catalog, deferredQuery],
  );
  const { data: serverFoods = [], status } = useQuery({
    queryKey: ['foodSearch', deferredQuery],
    async queryFn({ signal }) {
      // A newer query aborts this delay, which debounces the request.
      await delay(DEBOUNCE_DELAY_MS, { signal });
      return store.sendRequest<Food[]>({
        method: 'GET',
        path: `/foods?${new URLSearchParams({ query: deferredQuery })}`,
      });
    },
    gcTime: 0,
  });
  const foods = uniqBy([...catalogFoods, ...serverFoods], (food) => food.id);
  return { foods: foods.slice(0, MAX_RESULT_COUNT), serverStatus: status };
}
