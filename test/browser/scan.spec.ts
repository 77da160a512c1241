import { join } from 'node:path';

import { DomainError, UNREADABLE_PLATE_MESSAGE } from '@hoopfed/core';
import sharp from 'sharp';

import { createBuiltInReader } from '../../server/src/reader/builtInReader';
import { createPlayer, getPlatePhoto } from '../support/player';
import { clickButton, getButton } from './support/controls';
import { expect } from './support/fixtures';
import { pickPhoto, takePhoto, test } from './support/scan';

const PLATES_DIR = process.env.PLATES_DIR;

function getScoreRing(page, fuelScore) {
  return page.getByRole('img', {
    name: fuelScore === undefined ? /^Fuel Score \d+ of 100$/ : `Fuel Score ${fuelScore} of 100`,
  });
}

async function openScan({ app, page, backend }) {
  const player = await createPlayer(backend);
  await app.openPath('/', player);
  await clickButton(page, 'Scan');
  return player;
}

async function openScoredMeal({ app, backend }) {
  const player = await createPlayer(backend);
  const { body: meal } = await player.scanMeal();
  await app.openPath(`/meals/${meal.id}`, player);
  return player;
}

async function createPlayerAtLimit(backend) {
  const player = await createPlayer(backend);
  await player.scanMeal();
  await player.scanMeal();
  return player;
}

async function getStoredItems(player) {
  const { meals } = await player.pullAll();
  return meals[0]?.items.map(({ foodId, grams }) => [foodId, grams]);
}

async function getStoredPhotoMetadata(player) {
  const { meals } = await player.pullAll();
  return sharp((await player.request('GET', `/meals/${meals[0].id}/photo`)).body).metadata();
}

async function expectScanResult(page, player) {
  await expect(getButton(page, 'Why this score')).toBeVisible();
  const [meal] = (await player.pullAll()).meals;
  await expect(getScoreRing(page, meal.fuelScore)).toBeVisible();
  for (const name of [/^kcal [\d,]+$/, /^Protein \d+ g$/, /^Carbs \d+ g$/, /^Fat \d+ g$/]) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  await expect(page.getByText(meal.tip).filter({ visible: true })).toBeVisible();
  await clickButton(page, 'Done');
  await expect(getButton(page, /^Rookie, 10 XP/)).toBeVisible();
}

async function expectUnchargedFailure(page) {
  await expect(page.getByText(UNREADABLE_PLATE_MESSAGE)).toBeVisible();
  await clickButton(page, 'Retake photo');
  await expect(page.getByText('2 of 2 scans left today')).toBeVisible();
}

test('check 1: a free player with 2 scans sees the paywall prompt and no camera', async ({ app, page, backend }) => {
  await app.openPath('/', await createPlayerAtLimit(backend));
  await clickButton(page, 'Scan');
  await expect(getButton(page, 'Go Pro for unlimited scans')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});

test('check 2: the next local day has 2 of 2 scans left', async ({ app, page, backend }) => {
  await app.openPath('/scan', await createPlayerAtLimit(backend));
  await expect(page.getByText('0 of 2 scans left today')).toBeVisible();
  await app.setTime('2027-01-14T00:01:00-05:00');
  await expect(page.getByText('2 of 2 scans left today')).toBeVisible();
});

test('check 3: a scan shows a score, four macros and a tip, and earns 10 XP', async ({ app, page, backend }) => {
  const player = await openScan({ app, page, backend });
  await takePhoto(page);
  await expectScanResult(page, player);
});

test('check 4: deleting a meal revokes its XP and updates the daily score', async ({ app, page, backend }) => {
  const player = await createPlayer(backend);
  await player.scanMeal();
  await app.openPath('/', player);
  await expect(getScoreRing(page)).toBeVisible();
  await clickButton(page, /^White rice, chicken breast, broccoli/);
  await clickButton(page, 'Delete meal');
  await expect(page.getByRole('alertdialog')).toContainText('The scan still counts');
  await clickButton(page, 'Delete');
  await expect(getButton(page, /^Rookie, 0 XP/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'No Fuel Score yet' })).toBeVisible();
  await expect.poll(async () => (await player.pullAll()).profile.xp).toBe(0);
});

test('check 11: an offline scan is pending and is scored on reconnect', async ({ app, page, backend, context }) => {
  await openScan({ app, page, backend });
  await context.setOffline(true);
  await takePhoto(page);
  await expect(page.getByText('This meal gets its score as soon as you reconnect.')).toBeVisible();
  await clickButton(page, 'Done');
  await expect(getButton(page, /^Meal photo.*Pending$/)).toBeVisible();
  await context.setOffline(false);
  await expect(getButton(page, /^White rice.*scored \d+$/)).toBeVisible();
});

test('an unreadable plate costs no scan', async ({ app, page, backend }) => {
  backend.plateReader.readPlate = async () => ({ items: [] });
  await openScan({ app, page, backend });
  await takePhoto(page);
  await expectUnchargedFailure(page);
});

test('a meal can be typed in while the reader is busy', async ({ app, page, backend }) => {
  backend.plateReader.readPlate = () => Promise.reject(new DomainError('unavailable', 'The reader is busy.'));
  const player = await openScan({ app, page, backend });
  await takePhoto(page);
  await clickButton(page, 'Add items manually');
  await clickButton(page, /^Banana,/);
  await expect.poll(() => getStoredItems(player)).toEqual([['banana', expect.any(Number)]]);
});

test('Huge photo: 48 MP is shrunk to 1280 px before the upload', async ({ app, page, backend }) => {
  const hugePhoto = await sharp(await getPlatePhoto())
    .resize(8000, 6000)
    .jpeg()
    .toBuffer();
  const player = await openScan({ app, page, backend });
  await pickPhoto(page, Buffer.concat([hugePhoto], 15 * 1024 ** 2));
  await expect(getButton(page, 'Why this score')).toBeVisible({ timeout: 120_000 });
  expect(await getStoredPhotoMetadata(player)).toMatchObject({ width: 1280, height: 960 });
});

test('Huge photo: a proxy’s HTML 413 gives a readable message', async ({ app, page, backend }) => {
  await page.route(`${backend.url}/meals`, (route) =>
    route.fulfill({ status: 413, contentType: 'text/html', body: '<h1>Request Entity Too Large</h1>' }),
  );
  await openScan({ app, page, backend });
  await takePhoto(page);
  await expect(page.getByText('That upload is too large to send.')).toBeVisible();
});

test('Orientation: a rotated gallery photo is stored upright', async ({ app, page, backend }) => {
  const rotatedPhoto = await sharp(await getPlatePhoto())
    .resize(1600, 1200)
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const player = await openScan({ app, page, backend });
  await pickPhoto(page, rotatedPhoto);
  await expect(getButton(page, 'Why this score')).toBeVisible();
  expect(await getStoredPhotoMetadata(player)).toMatchObject({ width: 960, height: 1280 });
});

test('a file that is not an image is refused on the phone', async ({ app, page, backend }) => {
  await openScan({ app, page, backend });
  await pickPhoto(page, Buffer.from('not an image'));
  await expect(page.getByRole('status')).toContainText('Couldn’t open that photo.');
});

test('two taps replace an item from its label on the photo', async ({ app, page, backend }) => {
  const player = await openScoredMeal({ app, backend });
  await clickButton(page, 'White rice on the photo');
  await clickButton(page, /^Oatmeal, 2 cups/);
  await expect.poll(() => getStoredItems(player)).toContainEqual(['oatmeal', expect.any(Number)]);
});

test('rapid taps on a stepper all count', async ({ app, page, backend }) => {
  const player = await openScoredMeal({ app, backend });
  await getButton(page, 'More white rice').click({ clickCount: 3 });
  await expect(page.getByText('4 cups · 632 g')).toBeVisible();
  await expect.poll(() => getStoredItems(player)).toContainEqual(['white-rice', 632]);
});

test('an amount can be typed in ounces with a decimal comma', async ({ app, page, backend }) => {
  const player = await openScoredMeal({ app, backend });
  await clickButton(page, /^Change chicken breast/);
  await page.getByLabel('Amount in grams').fill('6,5');
  await page.getByRole('radio', { name: 'ounces' }).click();
  await clickButton(page, 'Save amount');
  await expect.poll(() => getStoredItems(player)).toContainEqual(['chicken-breast', 184]);
});

test('“That’s not it” replaces the whole plate from search', async ({ app, page, backend }) => {
  const player = await openScoredMeal({ app, backend });
  await clickButton(page, 'That’s not it');
  await page.getByLabel('Search foods').fill('steak burito');
  await clickButton(page, /^Steak burrito,/);
  await expect.poll(() => getStoredItems(player)).toEqual([['steak-burrito', 460]]);
});

test('a snack that is replaced by a full dish can be switched to lunch', async ({ app, page, backend }) => {
  backend.plateReader.readPlate = async () => ({ items: [{ foodId: 'banana', grams: 120 }] });
  await openScoredMeal({ app, backend });
  await clickButton(page, 'That’s not it');
  await clickButton(page, /^Chicken burrito,/);
  await clickButton(page, 'Switch');
  await expect(page.getByRole('radio', { name: 'Lunch' })).toBeChecked();
});

test('undo restores the plate', async ({ app, page, backend }) => {
  await openScoredMeal({ app, backend });
  await clickButton(page, 'Double, whole plate');
  await expect(page.getByText('4 cups · 632 g')).toBeVisible();
  await clickButton(page, 'Undo');
  await expect(page.getByText('2 cups · 316 g')).toBeVisible();
});

test('a recent meal is logged again in three taps from Home', async ({ app, page, backend }) => {
  const player = await createPlayer(backend);
  await player.logMeal();
  await app.openPath('/', player);
  await clickButton(page, 'Scan');
  await clickButton(page, 'Type it in');
  await clickButton(page, 'Log again: White rice, chicken breast');
  await expect(getButton(page, 'Why this score')).toBeVisible();
  await expect.poll(async () => (await player.pullAll()).meals).toHaveLength(2);
});

if (PLATES_DIR) {
  test.describe('with the built-in reader', () => {
    let reader;
    test.beforeAll(({ backend }) => {
      reader = createBuiltInReader({ foods: backend.dependencies.foods, workerCount: 1 });
    });
    test.beforeEach(({ backend }) => {
      backend.plateReader.readPlate = reader.readPlate;
    });
    test.afterAll(() => reader.close());

    test('check 3: a real photo shows a score, four macros and a tip, and earns 10 XP', async ({
      app,
      page,
      backend,
    }) => {
      const player = await openScan({ app, page, backend });
      await pickPhoto(page, join(PLATES_DIR, 'measure/myfoodrepo/photos/006568.webp'));
      await expectScanResult(page, player);
    });

    test('a photo of a room is unreadable and costs no scan', async ({ app, page, backend }) => {
      await openScan({ app, page, backend });
      await pickPhoto(page, join(PLATES_DIR, 'measure/not-food/photos/000000010008.webp'));
      await expectUnchargedFailure(page);
    });
  });
}
