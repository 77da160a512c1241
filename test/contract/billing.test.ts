import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { checkEntitlement, purchasePlan, restorePurchase, retryProEntries } from '../../src/store/actions/billing';
import { completeDrill } from '../../src/store/actions/training';
import { launchApp } from '../support/launchApp';
import { createPhone } from '../support/phone';
import { createPlayer } from '../support/player';
import { describeContract } from '../support/suites';
import { createPlayerWithPlan } from '../support/training';

const FEBRUARY_13 = '2027-02-13T17:30:00.000Z';
const MARCH_13 = '2027-03-13T17:30:00.000Z';

function sendProof(player, purchaseId, proUntil) {
  return player.request('POST', '/purchases', { proof: `purchaseId=${purchaseId}&proUntil=${proUntil}` });
}

describeContract('billing', (backend) => {
  async function launchPhone(player) {
    const phone = createPhone(backend, player.session);
    const { store } = await launchApp(phone);
    return { phone, store, billing: phone.services.billing };
  }

  test('a verified proof starts Pro', async () => {
    const { body } = await sendProof(await createPlayer(backend), randomUUID(), FEBRUARY_13);
    expect(body).toMatchObject({ isPro: true, proUntil: FEBRUARY_13 });
  });

  test('Pro lapses at proUntil', async () => {
    const player = await createPlayer(backend);
    await sendProof(player, randomUUID(), FEBRUARY_13);
    backend.clock.setTime(FEBRUARY_13);
    expect((await player.pullAll()).profile.isPro).toBe(false);
  });

  test('an unrecognized proof is refused', async () => {
    const player = await createPlayer(backend);
    expect((await player.request('POST', '/purchases', { proof: 'invalid' })).body.code).toBe('purchase_refused');
  });

  test('a renewal extends Pro', async () => {
    const player = await createPlayer(backend);
    const purchaseId = randomUUID();
    await sendProof(player, purchaseId, FEBRUARY_13);
    expect((await sendProof(player, purchaseId, MARCH_13)).body.proUntil).toBe(MARCH_13);
  });

  test('a purchase never shortens Pro', async () => {
    const player = await createPlayer(backend, { isPro: true });
    expect((await sendProof(player, randomUUID(), FEBRUARY_13)).body.proUntil).toBe(player.profile.proUntil);
  });

  test('of two accounts that send one purchase concurrently, one is refused', async () => {
    const players = [await createPlayer(backend), await createPlayer(backend)];
    const purchaseId = randomUUID();
    const replies = await Promise.all(players.map((player) => sendProof(player, purchaseId, FEBRUARY_13)));
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 403]);
  });

  test('a restore without a purchase finds no subscription', async () => {
    const { store, billing } = await launchPhone(await createPlayer(backend));
    expect(await restorePurchase(store, billing)).toBe('no_subscription');
  });

  test.each([
    ['the entitlement check', checkEntitlement],
    ['a restore', restorePurchase],
  ])('%s confirms a purchase that did not reach the server', async (_name, confirmPurchase) => {
    const { phone, store, billing } = await launchPhone(await createPlayer(backend));
    phone.isOnline = false;
    expect(await purchasePlan(store, billing, 'pro.monthly')).toBe('unconfirmed');
    phone.isOnline = true;
    const { store: relaunchedStore } = await launchApp(phone);
    await confirmPurchase(relaunchedStore, billing);
    expect(relaunchedStore.getProfile().isPro).toBe(true);
  });

  test('a write that was rejected without Pro is accepted after a purchase', async () => {
    const { player, plan } = await createPlayerWithPlan(backend);
    const { store, billing } = await launchPhone(player);
    await backend.setProfileFields(player.profile.id, { proUntil: null });
    await completeDrill(store, plan.drills[0].id);
    await store.sync();
    expect(store.getProfile().xp).toBe(0);

    await purchasePlan(store, billing, 'pro.monthly');
    await retryProEntries(store);
    await store.sync();
    expect((await player.pullAll()).profile.xp).toBe(15);
  });
});
