import { createPlayer } from '../support/player';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

async function openScannedMeal({ app, backend }, profileFields = {}) {
  const player = await createPlayer(backend, profileFields);
  const { body: meal } = await player.scanMeal();
  await app.openPath(`/meals/${meal.id}`, player);
}

test('three items show without scrolling at 390 x 844', async ({ app, backend, page }) => {
  await openScannedMeal({ app, backend });
  await expect(getButton(page, /^Change broccoli/)).toBeInViewport({ ratio: 0.9 });
});

test('a player with a nut allergy is warned about an item with nuts', async ({ app, backend, page }) => {
  backend.plateReader.readPlate = async () => ({ items: [{ foodId: 'peanut-butter', grams: 32 }] });
  await openScannedMeal({ app, backend }, { dietaryNeeds: ['nut_allergy'] });
  await expect(page.getByText('Nut allergy alert: this meal lists peanut butter.')).toBeVisible();
});

test('a player with a nut allergy is told that a scan cannot rule out nuts', async ({ app, backend, page }) => {
  await openScannedMeal({ app, backend }, { dietaryNeeds: ['nut_allergy'] });
  await expect(page.getByText('A photo can’t rule out nuts.')).toBeVisible();
});
