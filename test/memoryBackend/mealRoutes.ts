import {
  applyMealChange,
  applyPlateReading,
  assertScanAllowed,
  buildPendingMeal,
  createNotFoundError,
  getChargeDate,
  manualMealInputSchema,
  mealUpdateSchema,
  parseInput,
  photoQuerySchema,
  resolveMealItems,
  scanInputSchema,
} from '@hoopfed/core';

import { normalizePhoto } from '../../server/src/reader/photo';
import { getPlayer, parseBody } from './requests';

function checkScanAllowance(player, meal) {
  const chargeDate = getChargeDate(meal, player.profile.createdAt, player.clock.getNow());
  const charges = player.listRecords('scanCharges').filter((charge) => charge.localDate === chargeDate);
  assertScanAllowed(charges.length, player.profile.isPro);
  return chargeDate;
}

function saveMeal(player, previousMeal, meal) {
  if (previousMeal.status !== 'scored' && meal.status === 'scored') {
    const localDate = checkScanAllowance(player, previousMeal);
    player.saveRecords('scanCharges', [{ id: meal.id, profileId: meal.profileId, localDate }]);
    player.awardXp('meal', meal.id);
  }
  player.saveRecords('meals', [meal]);
  return meal;
}

export function addMealRoutes(app, state) {
  const imagesByKey = new Map();
  const getImageKey = (player, mealId) => `${player.profile.id}/${mealId}`;

  function saveMealUpdate(player, meal, update) {
    const items = update.items && resolveMealItems(update.items, state.foods);
    return saveMeal(player, meal, applyMealChange(meal, { ...update, items }, player.getHistory()));
  }

  app.post('/meals', async (context) => {
    const player = getPlayer(state, context);
    const form = await context.req.parseBody();
    const input = parseInput(scanInputSchema, form);
    const images = await normalizePhoto(Buffer.from(await form.photo.arrayBuffer()));
    const baseMeal = player.findRecord('meals', input.id) ?? buildPendingMeal(input, player.profile.id);
    if (baseMeal.status === 'pending') checkScanAllowance(player, baseMeal);
    const uploadedMeal = saveMeal(player, baseMeal, { ...baseMeal, photoKey: input.id });
    imagesByKey.set(getImageKey(player, input.id), images);
    if (uploadedMeal.status !== 'pending') return context.json(uploadedMeal);

    const reading = await state.plateReader.readPlate(images.photo);
    const meal = player.getRecord('meals', input.id);
    if (meal.status !== 'pending') return context.json(meal);
    const items = resolveMealItems(reading.items, state.foods);
    return context.json(saveMeal(player, meal, applyPlateReading(meal, { ...reading, items }, player.getHistory())));
  });

  app.post('/meals/manual', async (context) => {
    const player = getPlayer(state, context);
    const input = await parseBody(context, manualMealInputSchema);
    const storedMeal = player.findRecord('meals', input.id);
    if (storedMeal && !storedMeal.photoKey) return context.json(storedMeal);
    const meal = storedMeal ?? buildPendingMeal(input, player.profile.id);
    return context.json(saveMealUpdate(player, { ...meal, title: input.title }, input));
  });

  app.patch('/meals/:id', async (context) => {
    const player = getPlayer(state, context);
    const update = await parseBody(context, mealUpdateSchema);
    return context.json(saveMealUpdate(player, player.getRecord('meals', context.req.param('id')), update));
  });

  app.delete('/meals/:id', (context) => {
    const player = getPlayer(state, context);
    const mealId = context.req.param('id');
    player.deleteRecords('meals', [mealId]);
    player.revokeXp('meal', mealId);
    imagesByKey.delete(getImageKey(player, mealId));
    return context.body(null, 204);
  });

  app.get('/meals/:id/photo', (context) => {
    const images = imagesByKey.get(getImageKey(getPlayer(state, context), context.req.param('id')));
    if (!images) throw createNotFoundError();
    const { size } = parseInput(photoQuerySchema, context.req.query());
    return context.body(size === 'thumbnail' ? images.thumbnail : images.photo, 200, { 'Content-Type': 'image/jpeg' });
  });

  app.get('/foods', (context) => context.json(state.foods.searchFoods(context.req.query('query'), 30)));
  app.get('/foods/catalog', (context) => context.json(state.foods.everydayFoods));
}
