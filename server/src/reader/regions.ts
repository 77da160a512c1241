import { groupBy, maxBy, orderBy, sumBy } from 'es-toolkit';

import { type Candidate, rankCandidates } from './foodClasses';
import type { CellPrediction } from './plateModel';

const MIN_CELL_FOOD_FRACTION = 0.15;
const MIN_MERGE_SIMILARITY = 0.75;

/** The cells that show one food. */
export interface Region {
  cells: CellPrediction[];
  /** The sum of the cells' food fractions. */
  area: number;
  candidates: Candidate[];
}

export function getFoodFraction(cell: CellPrediction): number {
  return 1 - cell.probabilities[0];
}

function createRegion(cells: CellPrediction[]): Region {
  const meanProbabilities = cells[0].probabilities.map(
    (_, classIndex) => sumBy(cells, (cell) => cell.probabilities[classIndex]) / cells.length,
  );
  return { cells, area: sumBy(cells, getFoodFraction), candidates: rankCandidates(meanProbabilities) };
}

/** The Bhattacharyya coefficient of two regions' family probabilities, or 1 when their best family is the same. */
function computeSimilarity(first: Region, second: Region): number {
  if (first.candidates[0].family === second.candidates[0].family) return 1;
  const secondProbabilities = new Map(second.candidates.map(({ family, probability }) => [family, probability]));
  return sumBy(first.candidates, ({ family, probability }) =>
    Math.sqrt(probability * (secondProbabilities.get(family) ?? 0)),
  );
}

/** Agglomerative clustering, so that one piece of meat is not listed as both chicken and pork. */
function mergeSimilarRegions(regions: Region[]): Region[] {
  const pairs = regions.flatMap((first, index) =>
    regions.slice(index + 1).map((second) => ({ first, second, similarity: computeSimilarity(first, second) })),
  );
  const closestPair = maxBy(pairs, (pair) => pair.similarity);
  if (!closestPair || closestPair.similarity < MIN_MERGE_SIMILARITY) return regions;
  const { first, second } = closestPair;
  const otherRegions = regions.filter((region) => region !== first && region !== second);
  return mergeSimilarRegions([...otherRegions, createRegion([...first.cells, ...second.cells])]);
}

/** Groups the food cells into regions, largest first. */
export function findRegions(cells: readonly CellPrediction[]): Region[] {
  const foodCells = cells.filter((cell) => getFoodFraction(cell) >= MIN_CELL_FOOD_FRACTION);
  const cellsByFamily = groupBy(foodCells, (cell) => rankCandidates(cell.probabilities)[0].family);
  return orderBy(mergeSimilarRegions(Object.values(cellsByFamily).map(createRegion)), ['area'], ['desc']);
}
