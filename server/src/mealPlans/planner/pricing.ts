import {
  countCoveredDays,
  DAYS_PER_WEEK,
  formatMoney,
  getProratedBudget,
  type MealPlan,
  type MealPlanSetup,
} from '@hoopfed/core';
import { deburr, meanBy } from 'es-toolkit';

import { CURRENCY_PRICE_FACTORS, STORE_PRICE_LEVELS } from '../../../data/recipes';

interface StoreChain {
  name: string;
  priceFactor: number;
}

function listNameWords(storeName: string): string[] {
  return (
    deburr(storeName)
      .toLowerCase()
      .replaceAll('&', ' and ')
      .replace(/['’]/g, '')
      .match(/[a-z0-9]+/g) ?? []
  );
}

/** Ignores spacing and a final "s", so that "Trader Joe’s", "traderjoes" and "Trader Joe" are equal. */
function buildNameKey(words: string[]): string {
  return words.join('').replace(/s$/, '');
}

const CHAINS_BY_NAME_KEY = new Map<string, StoreChain>(
  STORE_PRICE_LEVELS.flatMap(({ priceFactor, chains }) =>
    chains.map((name) => [buildNameKey(listNameWords(name)), { name, priceFactor }]),
  ),
);

/** Matches the leading words of `storeName`, so that "Tesco Extra" is Tesco. */
function findChain(storeName: string): StoreChain | undefined {
  const words = listNameWords(storeName).filter((word) => word !== 'the');
  return words.map((_, index) => CHAINS_BY_NAME_KEY.get(buildNameKey(words.slice(0, index + 1)))).findLast(Boolean);
}

/** Converts a bundled US price to an estimate for the player's currency and stores. */
export function getPriceFactor({ stores, currency }: Pick<MealPlanSetup, 'stores' | 'currency'>): number {
  const storeFactor = stores.length === 0 ? 1 : meanBy(stores, (store) => findChain(store)?.priceFactor ?? 1);
  return storeFactor * CURRENCY_PRICE_FACTORS[currency];
}

function describeStore(storeName: string): string {
  const chain = findChain(storeName);
  if (!chain) return `We don’t know prices at ${storeName}, so it counts as average.`;
  const percent = Math.round((chain.priceFactor - 1) * 100);
  if (percent === 0) return `We count ${chain.name} at average prices.`;
  return `We count ${chain.name} at about ${Math.abs(percent)}% ${percent < 0 ? 'below' : 'above'} average prices.`;
}

export function describeStoreEffect(stores: readonly string[]): string {
  if (stores.length === 0) return 'Estimates use average supermarket prices.';
  const sentences = stores.map(describeStore);
  if (stores.length > 1) sentences.push('Estimates split your list evenly between your stores.');
  return sentences.join(' ');
}

export function describeBudget(estCost: number, plan: Pick<MealPlan, 'budget' | 'currency' | 'shoppingDay'>): string {
  const { currency } = plan;
  const budget = getProratedBudget(plan);
  const dayCount = countCoveredDays(plan);
  const period = dayCount === DAYS_PER_WEEK ? '' : ` for ${dayCount} ${dayCount === 1 ? 'day' : 'days'}`;
  const comparison = estCost > budget ? 'over' : 'within';
  return `About ${formatMoney(estCost, currency)} without pantry staples, ${comparison} your ${formatMoney(budget, currency)} budget${period}.`;
}
