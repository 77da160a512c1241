import { getLocalDate } from '@hoopfed/core';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Badge, GroupLabel, Icon, IconTile, ListGroup, ListRow, showErrorToast } from '@/components/ui';
import { formatDate } from '@/format';
import { useProfile } from '@/store/hooks';

const APP_STORE =
  Platform.OS === 'android'
    ? { name: 'Google Play', subscriptionsUrl: 'https://play.google.com/store/account/subscriptions' }
    : { name: 'the App Store', subscriptionsUrl: 'https://apps.apple.com/account/subscriptions' };

export function SubscriptionGroup(): ReactElement {
  const { isPro, proUntil, timeZone } = useProfile();
  const endDateText = proUntil && formatDate(getLocalDate(proUntil, timeZone), 'MMM d, yyyy');
  return (
    <>
      <GroupLabel text="Subscription" />
      <ListGroup>
        {isPro ? (
          <ListRow
            title="Hoopfed Pro"
            subtitle={`Through ${endDateText}`}
            leading={<IconTile name="crown" />}
            trailing={<Badge text="Active" tone="good" />}
          />
        ) : (
          <ListRow
            title="Get or restore Pro"
            subtitle={endDateText ? `Your Pro ended on ${endDateText}` : 'You’re on the free plan'}
            leading={<IconTile name="crown-outline" />}
            onPress={() => router.navigate('/paywall')}
          />
        )}
        {proUntil !== null && (
          <ListRow
            title="Manage or cancel"
            subtitle={`Any time, in ${APP_STORE.name}`}
            leading={<IconTile name="credit-card-outline" tone="muted" />}
            trailing={<Icon name="open-in-new" color="muted" size={20} />}
            onPress={() => openURL(APP_STORE.subscriptionsUrl).catch(showErrorToast)}
          />
        )}
      </ListGroup>
    </>
  );
}
