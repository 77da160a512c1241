import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from '@/theme';

/** Returns a scroll view's `refreshControl`, which spins until `onRefresh` settles. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
  const { brandFill } = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refreshContent = async (): Promise<void> => {
    setIsRefreshing(true);
    await onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl refreshing={isRefreshing} onRefresh={refreshContent} tintColor={brandFill} colors={[brandFill]} />
  );
}
