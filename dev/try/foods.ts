import { loadFoodTable } from '../../server/src/foods/foodTable';
import type { TryCommand } from './main';

const RESULT_COUNT = 5;

/** Maps a search query to its best matches. */
export function createCommand(): TryCommand {
  const foodTable = loadFoodTable();
  return { processLine: (query) => foodTable.searchFoods(query, RESULT_COUNT) };
}
