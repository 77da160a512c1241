import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AccountGroup } from '@/components/settings/AccountGroup';
import { PreferencesGroup } from '@/components/settings/PreferencesGroup';
import { ProfileSummaryCard } from '@/components/settings/ProfileSummaryCard';
import { SubscriptionGroup } from '@/components/settings/SubscriptionGroup';
import { SyncBanners } from '@/components/sync/SyncBanners';
import { GroupLabel, IconTile, ListGroup, ListRow, Screen, Text } from '@/components/ui';

const ABOUT_PAGES = [
  { title: 'Privacy', icon: 'shield-lock-outline', path: '/settings/privacy' },
  { title: 'Disclaimers', icon: 'stethoscope', path: '/settings/disclaimers' },
  { title: 'Data credits', icon: 'book-open-outline', path: '/settings/credits' },
] as const;

export default function SettingsRoute(): ReactElement {
  return (
    <Screen title="Settings">
      <SyncBanners />
      <ProfileSummaryCard />
      <PreferencesGroup />
      <SubscriptionGroup />
      <GroupLabel text="About" />
      <ListGroup>
        {ABOUT_PAGES.map(({ title, icon, path }) => (
          <ListRow
            key={path}
            title={title}
            leading={<IconTile name={icon} tone="muted" />}
            onPress={() => router.navigate(path)}
          />
        ))}
      </ListGroup>
      <AccountGroup />
      <Text variant="caption" color="muted" align="center">
        Hoopfed {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
