import { BOX_SCORE_LABELS } from '../../support/games';

export function getBoxScoreInput(page, field) {
  return page.getByRole('textbox', { name: BOX_SCORE_LABELS[field], exact: true });
}

export async function fillBoxScore(page, values) {
  for (const [field, value] of Object.entries(values)) await getBoxScoreInput(page, field).fill(String(value));
}
