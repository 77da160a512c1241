import type { Billing } from '../../src/services/billing';
import type { Services } from '../../src/services/services';

export function createFakeBilling(_services: Pick<Services, 'recordStorage' | 'clock' | 'createId'>): Billing {
  return {
    getPlans: async () => [],
    purchase: async () => ({ status: 'cancelled' }),
    restore: async () => null,
    getEntitlement: async () => null,
  };
}
