import { describe, expect, test } from 'vitest';

import { logPlannedMeal, setShoppingItemChecked } from '../../src/store/actions/mealPlans';
import { deleteMeal } from '../../src/store/actions/meals';
import { launchApp } from '../support/launchApp';
import { createPlayerWithMealPlan, postMealPlan } from '../support/mealPlans';
import { setUpBackend } from '../support/suites';
import { launchOnNewPhone, listVisibleRecords } from '../support/syncSuite';

const backend = setUpBackend();

function countCheckedItems(items) {
  return items.filter((item) => item.checked).length;
}

/** Delays every reply to `phone` until the returned function is called. */
function delayReplies(phone) {
  let releaseReplies;
  const released = new Promise((resolve) => (releaseReplies = resolve));
  phone.interceptRequest = async (_request, deliverRequest) => {
    const reply = await deliverRequest();
    await released;
    return reply;
  };
  return releaseReplies;
}

describe('shopping items', () => {
  test('Ticks: five during a slow sync and three offline survive a restart and a reconnect', async () => {
    const { player, plan } = await createPlayerWithMealPlan(backend);
    const { phone, store } = await launchOnNewPhone(backend, player);
    const releaseReplies = delayReplies(phone);
    const slowSync = store.sync();
    for (const item of plan.shopping.slice(0, 5)) await setShoppingItemChecked(store, item.id, true);
    phone.isOnline = false;
    releaseReplies();
    await slowSync;
    for (const item of plan.shopping.slice(5, 8)) await setShoppingItemChecked(store, item.id, true);

    const { store: restartedStore } = await launchApp(phone);
    const observedStates = new Set();
    restartedStore.state.subscribe(() => {
      const items = listVisibleRecords(restartedStore, 'shoppingItems');
      observedStates.add(`${countCheckedItems(items)} of ${items.length}`);
    });
    phone.isOnline = true;
    await restartedStore.sync();

    expect([...observedStates]).toEqual([`8 of ${plan.shopping.length}`]);
    expect(countCheckedItems((await player.pullAll()).shoppingItems)).toBe(8);
  });

  test('offline checks of items that a rebuild removed leave no rejected entry', async () => {
    const { player, plan } = await createPlayerWithMealPlan(backend);
    const { phone, store } = await launchOnNewPhone(backend, player);
    phone.isOnline = false;
    for (const item of plan.shopping) await setShoppingItemChecked(store, item.id, true);
    await postMealPlan(player, { dietary: ['vegan', 'gluten_free'] });
    phone.isOnline = true;
    await store.sync();
    expect(store.state.getState().outbox).toEqual([]);
  });
});

describe('logging a planned meal', () => {
  const logFirstMeal = (store, plan) => logPlannedMeal(store, plan.id, plan.meals[0], backend.dependencies.foods);

  test('the logged meal has the recipe’s title and totals', async () => {
    const { player, plan } = await createPlayerWithMealPlan(backend);
    const { store } = await launchOnNewPhone(backend, player);
    await logFirstMeal(store, plan);
    await store.sync();
    const { recipe, totals, slot } = plan.meals[0];
    expect((await player.pullAll()).meals).toMatchObject([{ ...totals, title: recipe.title, slot }]);
  });

  test('two phones log it once', async () => {
    const { player, plan } = await createPlayerWithMealPlan(backend);
    const apps = [await launchOnNewPhone(backend, player), await launchOnNewPhone(backend, player)];
    for (const { store } of apps) {
      await logFirstMeal(store, plan);
      await store.sync();
    }
    expect((await player.pullAll()).meals).toHaveLength(1);
  });

  test('it can be logged again after its deletion', async () => {
    const { player, plan } = await createPlayerWithMealPlan(backend);
    const { store } = await launchOnNewPhone(backend, player);
    await logFirstMeal(store, plan);
    await deleteMeal(store, listVisibleRecords(store, 'meals')[0].id);
    await logFirstMeal(store, plan);
    await store.sync();
    expect((await player.pullAll()).meals).toHaveLength(1);
  });
});
