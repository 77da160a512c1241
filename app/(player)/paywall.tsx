import { getLocalDate } from '@hoopfed/core';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';

import { PaywallLayout } from '@/components/billing/PaywallLayout';
import { SubscriptionOffer } from '@/components/billing/SubscriptionOffer';
import { Banner, Button, showToast } from '@/components/ui';
import { formatDate } from '@/format';
import { playSuccessHaptic } from '@/haptics';
import { navigateBack } from '@/navigation';
import { useServices } from '@/services/services';
import { useProfile } from '@/store/hooks';

export default function PaywallRoute(): ReactElement {
  const { billing } = useServices();
  const { isPro, proUntil, timeZone } = useProfile();
  const [wasProOnMount] = useState(isPro);
  const hasProStarted = isPro && !wasProOnMount;

  // Pro can start through a purchase, a restore or the background entitlement check.
  useFocusEffect(
    useCallback(() => {
      if (!hasProStarted) return;
      playSuccessHaptic();
      showToast('You’re Pro. Let’s get to work.');
      navigateBack();
    }, [hasProStarted]),
  );

  const closeButton = <Button title="Got it" variant="secondary" onPress={navigateBack} />;
  if (wasProOnMount && proUntil) {
    const lastDate = formatDate(getLocalDate(proUntil, timeZone), 'MMMM d, yyyy');
    return (
      <PaywallLayout title="You’re Pro" message={`Active until ${lastDate}.`} footer={closeButton}>
        <Banner
          tone="muted"
          message="If you subscribed, change or cancel your plan in your app store’s subscriptions."
        />
      </PaywallLayout>
    );
  }
  if (!billing) {
    return (
      <PaywallLayout footer={closeButton}>
        <Banner message="Purchases aren’t available yet. Everything that’s free keeps working." />
      </PaywallLayout>
    );
  }
  return <SubscriptionOffer billing={billing} />;
}
