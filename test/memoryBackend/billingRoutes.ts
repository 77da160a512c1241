import { purchaseInputSchema } from '@hoopfed/core';

import { fakePurchaseVerifier } from '../../dev/server/fakePurchaseVerifier';
import { createPurchaseOwnerError, extendProUntil, verifyPurchase } from '../../server/src/billing/purchaseRules';
import { getPlayer, parseBody } from './requests';

export function addBillingRoutes(app, state) {
  const accountIdsByPurchaseId = new Map();

  app.post('/purchases', async (context) => {
    const player = getPlayer(state, context);
    const { proof } = await parseBody(context, purchaseInputSchema);
    const { purchaseId, proUntil } = await verifyPurchase(fakePurchaseVerifier, proof);
    const owner = state.accounts.get(accountIdsByPurchaseId.get(purchaseId));
    if (owner && owner.player !== player) throw createPurchaseOwnerError();
    accountIdsByPurchaseId.set(purchaseId, player.profile.authId);
    return context.json(player.updateProfile({ proUntil: extendProUntil(player.profile.proUntil, proUntil) }));
  });
}
