import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { z } from 'zod';

import { showErrorToast } from '@/components/ui';
import { usePlayerStore } from '@/store/hooks';

/**
 * State that is persisted in the account's storage under `key`. The value is undefined while it loads.
 * `schema` supplies, through `catch`, the value for a missing or invalid entry.
 */
export function useStoredValue<Value>(
  key: string,
  schema: z.ZodCatch<z.ZodType<Value>>,
): [value: Value | undefined, setValue: (value: Value) => void] {
  const { storage } = usePlayerStore();
  const queryClient = useQueryClient();
  const queryKey = ['storedValue', key];

  async function readValue(): Promise<Value> {
    const [storedValue] = await storage.readValues([key]);
    return schema.parse(storedValue);
  }

  function setValue(value: Value): void {
    queryClient.setQueryData(queryKey, value);
    storage.writeValues({ [key]: value }).catch(showErrorToast);
  }

  return [useQuery({ queryKey, queryFn: readValue, staleTime: Infinity, gcTime: Infinity }).data, setValue];
}
