import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from '@/navigation';

export const unstable_settings = { anchor: 'welcome' };

export default function AuthLayout(): ReactElement {
  return <Stack screenOptions={useStackOptions()} />;
}
