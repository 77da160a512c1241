import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CrashView } from '@/components/CrashView';
import { Icon, type IconName } from '@/components/ui';
import { FONTS, useColors } from '@/theme';

/** Keeps the tab bar when a tab throws, so that a failing Home does not lock the player out of the other tabs. */
export const unstable_settings = { screenErrorBoundary: CrashView };

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Home', icon: 'home-variant' },
  { name: 'schedule', title: 'Schedule', icon: 'calendar-month' },
  { name: 'train', title: 'Train', icon: 'basketball' },
  { name: 'fuel', title: 'Fuel', icon: 'silverware-fork-knife' },
  { name: 'card', title: 'Card', icon: 'card-account-details' },
];
const TAB_BAR_HEIGHT = 58;
/** Overrides the tab's padding, which truncates "Schedule" on a 320 px screen. */
const TAB_LABEL_WIDTH = 62;

export default function TabsLayout(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.brand,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: FONTS.semibold,
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 16,
          minWidth: TAB_LABEL_WIDTH,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.card,
          borderTopColor: colors.line,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => <Icon name={icon} size={24} color={focused ? 'brand' : 'muted'} />,
          }}
        />
      ))}
    </Tabs>
  );
}
