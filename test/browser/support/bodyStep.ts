import { fillTextbox } from './controls';

export async function fillBodyStep(page) {
  await page.getByLabel('Birth date').fill('2005-04-12');
  await fillTextbox(page, 'Height (ft)', '6');
  await fillTextbox(page, 'Inches', '9');
  await fillTextbox(page, 'Weight (lb)', '225');
}
