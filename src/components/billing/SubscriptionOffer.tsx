import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/sync/SyncBanners';
import { Banner, Button, Text } from '@/components/ui';
import { formatError } from '@/format';
import type { Billing, BillingPlan } from '@/services/billing';
import { type BillingOutcome, purchasePlan, restorePurchase } from '@/store/actions/billing';
import { usePlayerState, usePlayerStore } from '@/store/hooks';
import { SPACING, type Tone, useColors } from '@/theme';

import { PaywallLayout } from './PaywallLayout';
import { PlanOption } from './PlanOption';

const OUTCOME_BANNERS: Record<BillingOutcome, { message: string; tone: Tone }> = {
  active: { message: 'You’re Pro. Everything opens as soon as this phone syncs.', tone: 'good' },
  cancelled: { message: 'Purchase canceled. You weren’t charged.', tone: 'muted' },
  failed: { message: 'The store couldn’t finish that. Check your store account and try again.', tone: 'error' },
  unconfirmed: { message: 'The store has your purchase. Pro starts as soon as we can reach Hoopfed.', tone: 'fair' },
  no_subscription: { message: 'We found no active subscription on this store account.', tone: 'fair' },
};

function describeTerms({ localizedPrice, period }: BillingPlan): string {
  return `Renews automatically at ${localizedPrice} a ${period} until you cancel. Cancel any time in your app store’s subscriptions, at least 24 hours before it renews. You keep Pro through the ${period} you paid for, and your XP and plans after that.`;
}

export function SubscriptionOffer({ billing }: { billing: Billing }): ReactElement {
  const store = usePlayerStore();
  const colors = useColors();
  const isOffline = usePlayerState((state) => state.isOffline);
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const plansQuery = useQuery({ queryKey: ['billingPlans'], queryFn: () => billing.getPlans() });
  const billingRequest = useMutation({
    mutationFn: (request: BillingPlan | 'restore') =>
      request === 'restore' ? restorePurchase(store, billing) : purchasePlan(store, billing, request.id),
  });

  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find((plan) => plan.id === selectedPlanId) ?? plans.at(0);
  const isRestoring = billingRequest.isPending && billingRequest.variables === 'restore';
  const isDisabled = isOffline || billingRequest.isPending;

  return (
    <PaywallLayout
      footer={
        <>
          {billingRequest.data ? (
            <Banner {...OUTCOME_BANNERS[billingRequest.data]} />
          ) : (
            <OfflineBanner message="Connect to subscribe or restore." />
          )}
          {billingRequest.isError && <Banner tone="error" message={formatError(billingRequest.error)} />}
          <Button
            title={selectedPlan ? `Subscribe · ${selectedPlan.localizedPrice} a ${selectedPlan.period}` : 'Subscribe'}
            isLoading={billingRequest.isPending && !isRestoring}
            disabled={isDisabled || !selectedPlan}
            onPress={() => selectedPlan && billingRequest.mutate(selectedPlan)}
          />
        </>
      }
    >
      {plansQuery.isPending && <ActivityIndicator accessibilityLabel="Loading prices" color={colors.brandFill} />}
      {!plansQuery.isPending && !selectedPlan && (
        <Banner
          message="We couldn’t get prices from the store."
          action={{ title: 'Try again', onPress: () => void plansQuery.refetch() }}
        />
      )}
      {selectedPlan && (
        <>
          <View role="radiogroup" aria-label="Plan" style={styles.plans}>
            {plans.map((plan) => (
              <PlanOption
                key={plan.id}
                plan={plan}
                isSelected={plan === selectedPlan}
                onSelect={() => setSelectedPlanId(plan.id)}
              />
            ))}
          </View>
          <Text variant="caption" color="muted" style={styles.terms}>
            {describeTerms(selectedPlan)}
          </Text>
        </>
      )}
      <Button
        title="Restore purchase"
        variant="text"
        isLoading={isRestoring}
        disabled={isDisabled}
        onPress={() => billingRequest.mutate('restore')}
      />
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({
  plans: { flexDirection: 'row', gap: SPACING.gap },
  terms: { paddingHorizontal: 4 },
});
