import { addMonths } from 'date-fns';

import type { Billing, BillingPlan, Entitlement } from '../../src/services/billing';
import type { Services } from '../../src/services/services';

/** Outside the per-account namespace, because a subscription belongs to the phone's app store account. */
const ENTITLEMENT_STORAGE_KEY = 'hoopfed.dev.entitlement';
const MONTHS_PER_PERIOD = { month: 1, year: 12 };
const PLANS: BillingPlan[] = [
  { id: 'pro.monthly', period: 'month', localizedPrice: '$9.99' },
  { id: 'pro.yearly', period: 'year', localizedPrice: '$59.99' },
];

type FakeOutcome = 'purchased' | 'cancelled' | 'failed';

interface FakeBilling extends Billing {
  /** Applies to later purchases. `failed` also fails a restore. */
  setOutcome(outcome: FakeOutcome): void;
}

/** Charges nothing. It is also published as `globalThis.fakeBilling` for browser tests and the developer console. */
export function createFakeBilling({
  recordStorage,
  clock,
  createId,
}: Pick<Services, 'recordStorage' | 'clock' | 'createId'>): FakeBilling {
  let currentOutcome: FakeOutcome = 'purchased';

  async function getEntitlement(): Promise<Entitlement | null> {
    const [serializedEntitlement] = await recordStorage.readValues([ENTITLEMENT_STORAGE_KEY]);
    if (serializedEntitlement === null) return null;
    const entitlement: Entitlement = JSON.parse(serializedEntitlement);
    return entitlement.expiresAt > clock.getNow().toISOString() ? entitlement : null;
  }

  function throwIfFailing(): void {
    if (currentOutcome === 'failed') throw new Error('The fake billing outcome is "failed"');
  }

  const fakeBilling: FakeBilling = {
    getPlans: async () => PLANS,
    getEntitlement,
    async purchase(planId) {
      const plan = PLANS.find(({ id }) => id === planId);
      if (!plan) throw new Error(`Unknown planId "${planId}"`);
      throwIfFailing();
      if (currentOutcome === 'cancelled') return { status: 'cancelled' };

      const expiresAt = addMonths(clock.getNow(), MONTHS_PER_PERIOD[plan.period]).toISOString();
      const entitlement = { proof: `purchaseId=${createId()}&proUntil=${expiresAt}`, expiresAt };
      await recordStorage.writeEntries([[ENTITLEMENT_STORAGE_KEY, JSON.stringify(entitlement)]]);
      return { status: 'purchased', entitlement };
    },
    async restore() {
      throwIfFailing();
      return getEntitlement();
    },
    setOutcome(outcome) {
      currentOutcome = outcome;
    },
  };
  Object.assign(globalThis, { fakeBilling });
  return fakeBilling;
}
