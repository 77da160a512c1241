import { groupBy, maxBy, meanBy, orderBy, sumBy } from 'es-toolkit';

import { type Candidate, rankCandidates, sumFamilyProbabilities } from './foodClasses';
import type { CellPrediction } from './plateModel';

const MIN_CELL_FOOD_FRACTION = 0.15;
const MIN_MERGE_SIMILARITY = 0.8;

/** The cells that show one food. */
export interface Region {
  cells: CellPrediction[];
  /** The sum of the cells' food fractions. */
  area: number;
  candidates: Candidate[];
}

interface Cluster {
  cells: CellPrediction[];
  classProbabilities: number[];
  familyProbabilities: number[];
}

function getFoodFraction(cell: CellPrediction): number {
  return 1 - cell.probabilities[0];
}

function findMaxIndex(values: readonly number[]): number {
  return values.indexOf(Math.max(...values));
}

function createCluster(cells: CellPrediction[]): Cluster {
  const classProbabilities = cells[0].probabilities.map((_, index) =>
    meanBy(cells, (cell) => cell.probabilities[index]),
  );
  return { cells, classProbabilities, familyProbabilities: sumFamilyProbabilities(classProbabilities) };
}

/** Returns 1 when both vectors favor the same family, and otherwise their cosine similarity. */
function computeSimilarity(first: readonly number[], second: readonly number[]): number {
  if (findMaxIndex(first) === findMaxIndex(second)) return 1;
  const dotProduct = sumBy(first, (probability, index) => probability * second[index]);
  return dotProduct / (Math.hypot(...first) * Math.hypot(...second));
}

/** Agglomerative clustering, so that one piece of meat is not listed as both chicken and pork. */
function mergeSimilarClusters(clusters: Cluster[]): Cluster[] {
  const pairs = clusters.flatMap((first, index) =>
    clusters.slice(index + 1).map((second) => ({
      first,
      second,
      similarity: computeSimilarity(first.familyProbabilities, second.familyProbabilities),
    })),
  );
  const closestPair = maxBy(pairs, (pair) => pair.similarity);
  if (!closestPair || closestPair.similarity < MIN_MERGE_SIMILARITY) return clusters;
  const { first, second } = closestPair;
  const otherClusters = clusters.filter((cluster) => cluster !== first && cluster !== second);
  return mergeSimilarClusters([...otherClusters, createCluster([...first.cells, ...second.cells])]);
}

/** Groups the food cells into regions, largest first. */
export function findRegions(cells: readonly CellPrediction[]): Region[] {
  const foodCells = cells.filter((cell) => getFoodFraction(cell) >= MIN_CELL_FOOD_FRACTION);
  const cellsByFamily = groupBy(foodCells, (cell) => findMaxIndex(sumFamilyProbabilities(cell.probabilities)));
  const regions = mergeSimilarClusters(Object.values(cellsByFamily).map(createCluster)).map((cluster) => ({
    cells: cluster.cells,
    area: sumBy(cluster.cells, getFoodFraction),
    candidates: rankCandidates(cluster.classProbabilities),
  }));
  return orderBy(regions, ['area'], ['desc']);
}
